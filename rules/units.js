const MINUTES_PER_UNIT = 15;
const ROUND_UP_REMAINDER = 8;

/** One unit per 15 minutes, plus one for a remainder of 8 minutes or more. */
export function countUnits(minutes) {
  const wholeUnits = Math.floor(minutes / MINUTES_PER_UNIT);
  const remainder = minutes % MINUTES_PER_UNIT;
  return remainder >= ROUND_UP_REMAINDER ? wholeUnits + 1 : wholeUnits;
}
