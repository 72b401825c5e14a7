// A `fix` is `{ lat, lng, accuracyM, mocked }`. A `place` is a client's service
// address or an organization's site; it is pinned once it has coordinates.
import { getDistance } from 'geolib';
import minBy from 'lodash/minBy.js';

export const MAX_ACCURACY_M = 100;
export const MAX_DISTANCE_M = 500;

export const isAccurateFix = fix => fix.accuracyM <= MAX_ACCURACY_M;

export const hasCoordinates = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng);

/** Returns `{ place, distanceM }`, or null if none of `places` is pinned. */
export function findNearestPlace(fix, places) {
  const candidates = places
    .filter(hasCoordinates)
    .map(place => ({ place, distanceM: getDistance(fix, place) }));
  return minBy(candidates, 'distanceM') ?? null;
}

/** `nearest` is a result of `findNearestPlace`. */
export const isTooFar = nearest =>
  nearest !== null && nearest.distanceM > MAX_DISTANCE_M;

/**
 * Returns the places that count for a visit: the client's addresses, the
 * assignment's site (`siteId`), and any other site that `fix` is at. A distant
 * site is left out, so that an unpinned client still reads as unpinned.
 */
export function getVisitPlaces({ fix, client, sites, siteId }) {
  const relevantSites = sites.filter(
    site =>
      site.id === siteId || !isTooFar(findNearestPlace(fix, [site.address])),
  );
  return [...client.addresses, ...relevantSites.map(site => site.address)];
}
