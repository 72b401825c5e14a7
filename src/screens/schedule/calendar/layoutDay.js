import { MINUTES_PER_DAY, toLocalTime } from '../../../../rules/time.js';

function getMinuteOfDay(instant, timeZone) {
  const [hours, minutes] = toLocalTime(instant, timeZone)
    .split(':')
    .map(Number);
  return hours * 60 + minutes;
}

function toBlock(occurrence, { date, timeZone, minMinutes }) {
  const start =
    occurrence.date < date ? 0 : getMinuteOfDay(occurrence.start, timeZone);
  const end =
    (occurrence.endDate === date && getMinuteOfDay(occurrence.end, timeZone)) ||
    MINUTES_PER_DAY;
  const startMinute = Math.min(start, MINUTES_PER_DAY - minMinutes);
  return {
    occurrence,
    startMinute,
    endMinute: Math.max(end, startMinute + minMinutes),
  };
}

/**
 * Positions the `occurrences` of one `date`, which are in time order. Each block has
 * a `startMinute` and an `endMinute` at least `minMinutes` apart. Blocks that
 * overlap stand side by side: each takes one `lane` of `laneCount`.
 */
export function layoutDay(occurrences, options) {
  const clusters = [];
  for (const block of occurrences.map(each => toBlock(each, options))) {
    const isFree = laneEnd => laneEnd <= block.startMinute;
    if (clusters.length === 0 || clusters.at(-1).laneEnds.every(isFree)) {
      clusters.push({ laneEnds: [], blocks: [] });
    }
    const { laneEnds, blocks } = clusters.at(-1);
    const lane = laneEnds.some(isFree)
      ? laneEnds.findIndex(isFree)
      : laneEnds.length;
    laneEnds[lane] = block.endMinute;
    blocks.push({ ...block, lane });
  }
  return clusters.flatMap(({ laneEnds, blocks }) =>
    blocks.map(block => ({ ...block, laneCount: laneEnds.length })),
  );
}
