// Each staff member has their own assignment. Their occurrences are one group when
// they give the same service to a shared client for at least half of the shorter.
import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { v5 as createNameId } from 'uuid';
import {
  getOccurrenceId,
  getPlannedMinutes,
  isVisit,
} from '../../../rules/occurrences.js';
import { countSharedMinutes } from '../../../rules/time.js';
import { findUncancelledShifts } from '../shifts/queries.js';

const GROUP_ID_NAMESPACE = '6f1d3c0a-52b7-4e0c-9a55-0c8f4e7b21d3';

export const isGroupVisit = occurrence =>
  isVisit(occurrence) && occurrence.clientIds.length > 1;

const areWorkedTogether = (first, second) =>
  2 * countSharedMinutes(first, second) >=
  Math.min(getPlannedMinutes(first), getPlannedMinutes(second));

/**
 * Returns a Map from the id of each group visit in `occurrences` to its group,
 * `{ id, members }`. The id derives from the group's oldest assignment, so it
 * stays the same when another staff member is added.
 */
export function buildGroups(occurrences) {
  const groupsByOccurrenceId = new Map();
  const visitsByClientDate = new Map();
  const visits = occurrences.filter(isGroupVisit);
  for (const visit of sortBy(visits, ['createdAt', 'assignmentId'])) {
    const keys = visit.clientIds.map(id => id + visit.date + visit.serviceId);
    const partner = keys
      .flatMap(key => visitsByClientDate.get(key) ?? [])
      .find(candidate => areWorkedTogether(visit, candidate));
    const group = groupsByOccurrenceId.get(partner?.id) ?? {
      id: createNameId(visit.assignmentId + visit.ruleDate, GROUP_ID_NAMESPACE),
      members: [],
    };
    group.members.push(visit);
    groupsByOccurrenceId.set(visit.id, group);
    for (const key of keys) {
      visitsByClientDate.set(key, [
        ...(visitsByClientDate.get(key) ?? []),
        visit,
      ]);
    }
  }
  return groupsByOccurrenceId;
}

/** Returns the scheduled shifts that name a member or the id of one of `groups`. */
function findGroupShifts({ orgStore }, groups) {
  const members = groups.flatMap(group => group.members);
  const starts = members.map(member => member.occurrenceStart);
  return findUncancelledShifts(orgStore.shifts, {
    where: {
      groupId: { ne: null },
      occurrenceStart: { ne: null },
      or: [
        {
          assignmentId: { in: uniq(members.map(each => each.assignmentId)) },
          occurrenceStart: { gte: min(starts), lte: max(starts) },
        },
        { groupId: { in: groups.map(group => group.id) } },
      ],
    },
    fields: ['assignmentId', 'occurrenceStart', 'groupId'],
  });
}

/**
 * Sets the `id` of each worked group to that of its shifts. It differs from the
 * derived one if the oldest assignment has left since, whose own group then gets
 * a new id.
 */
export async function applyWorkedGroupIds(context, groups) {
  if (groups.length === 0) {
    return;
  }
  const shifts = await findGroupShifts(context, groups);
  const shiftsByOccurrenceId = keyBy(shifts, getOccurrenceId);
  const usedIds = new Set(shifts.map(shift => shift.groupId));
  for (const group of groups) {
    const workedMember = group.members.find(
      ({ id }) => id in shiftsByOccurrenceId,
    );
    if (workedMember) {
      group.id = shiftsByOccurrenceId[workedMember.id].groupId;
    } else if (usedIds.has(group.id)) {
      const [{ start }] = group.members;
      group.id = createNameId(group.id + start, GROUP_ID_NAMESPACE);
    }
  }
}

/** Sets `groupId`, and `coworkers`: the group's other occurrences that aren't cancelled. */
export const attachGroups = (occurrences, groupsByOccurrenceId) =>
  occurrences.map(occurrence => {
    const group = groupsByOccurrenceId.get(occurrence.id);
    if (!group) {
      return occurrence;
    }
    const members = occurrence.cancelled ? [] : group.members;
    return {
      ...occurrence,
      groupId: group.id,
      coworkers: members
        .filter(({ id, cancelled }) => id !== occurrence.id && !cancelled)
        .map(({ id, assignmentId, occurrenceStart, staffId, staffName }) => ({
          id,
          assignmentId,
          occurrenceStart,
          staffId,
          staffName,
        })),
    };
  });
