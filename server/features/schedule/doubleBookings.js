import intersection from 'lodash/intersection.js';
import { groupByDate, isVisit, listDates } from '../../../rules/occurrences.js';
import { countSharedMinutes } from '../../../rules/time.js';

/** A client's lunch during their visit is part of that visit. */
const isActivityWithinVisit = (activity, visit) =>
  !isVisit(activity) &&
  isVisit(visit) &&
  (!activity.staffId || activity.staffId === visit.staffId);

const listConcurrent = (occurrence, occurrencesByDate) =>
  listDates(occurrence.date, occurrence.endDate)
    .flatMap(date => occurrencesByDate.get(date) ?? [])
    .filter(
      other =>
        other.id !== occurrence.id && countSharedMinutes(occurrence, other) > 0,
    );

/** Returns the ids of those of `proposed` that share time with any of `occurrences`. */
export function findConcurrentIds(proposed, occurrences) {
  const occurrencesByDate = groupByDate(occurrences);
  return new Set(
    proposed
      .filter(each => listConcurrent(each, occurrencesByDate).length > 0)
      .map(each => each.id),
  );
}

/** Returns the ids of the people whom two concurrent occurrences both claim. */
function findClaimedIds(first, second) {
  const clientIds = intersection(first.clientIds, second.clientIds);
  const isNested =
    isActivityWithinVisit(first, second) ||
    isActivityWithinVisit(second, first);
  if (isNested && clientIds.length > 0) {
    return [];
  }
  const isSameStaff = first.staffId && first.staffId === second.staffId;
  const isSameGroup = first.groupId && first.groupId === second.groupId;
  return [
    ...(isSameStaff ? [first.staffId] : []),
    ...(isSameGroup ? [] : clientIds),
  ];
}

/**
 * Returns `{ personId, other, count }` for each person whom `proposed` books
 * twice: the first conflicting one of `occurrences`, and how many of `proposed`
 * have a conflict.
 */
export function findDoubleBookings(proposed, occurrences) {
  const occurrencesByDate = groupByDate(occurrences);
  const bookingsByPersonId = new Map();
  for (const occurrence of proposed) {
    for (const other of listConcurrent(occurrence, occurrencesByDate)) {
      for (const personId of findClaimedIds(occurrence, other)) {
        if (!bookingsByPersonId.has(personId)) {
          bookingsByPersonId.set(personId, { other, proposedIds: new Set() });
        }
        bookingsByPersonId.get(personId).proposedIds.add(occurrence.id);
      }
    }
  }
  return [...bookingsByPersonId].map(([personId, { other, proposedIds }]) => ({
    personId,
    other,
    count: proposedIds.size,
  }));
}
