import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { isOverlap } from '../shiftOverlap.js';

/** Returns the ids of those ended `shifts` that overlap another of them. */
export function findOverlappingIds(shifts) {
  const sortedShifts = sortBy(shifts, 'effectiveStart');
  const timelines = ['staffId', 'clientId'].flatMap(field =>
    Object.values(groupBy(sortedShifts, field)),
  );
  const ids = new Set();
  for (const timeline of timelines) {
    let ongoing = [];
    for (const shift of timeline) {
      ongoing = ongoing.filter(
        other => other.effectiveEnd > shift.effectiveStart,
      );
      for (const other of ongoing.filter(each => isOverlap(shift, each))) {
        ids.add(shift.id).add(other.id);
      }
      ongoing.push(shift);
    }
  }
  return ids;
}
