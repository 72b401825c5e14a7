const DEGREES = String.raw`([-+]?\d{1,3}\.\d+)°?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES} ?([NS])?[,; ]+${DEGREES} ?([EW])?\)?$`,
  'i',
);

const toDegrees = (text, hemisphere = '') =>
  /[SW]/i.test(hemisphere) ? -Math.abs(Number(text)) : Number(text);

/**
 * Reads a pair as map apps copy it: "39.9671, -83.0045" or
 * "39.9671° N, 83.0045° W". Returns `{ lat, lng }`, or null.
 */
export function parseCoordinatePair(text) {
  const match = text.trim().replace(/−/g, '-').match(PAIR_PATTERN);
  return (
    match && {
      lat: toDegrees(match[1], match[2]),
      lng: toDegrees(match[3], match[4]),
    }
  );
}
