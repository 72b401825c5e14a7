/** Converts a W3C GeolocationPosition, which phones mimic, into a `Fix`. */
export const toFix = ({ coords, mocked = false }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  mocked,
  at: new Date().toISOString(),
});
