import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  countWorkedMinutes,
  getPlannedMinutes,
  isVisit,
} from './occurrences.js';
import { listWorkedSpans } from './staffTimes.js';

const createEntry = (visit, { id, name }, workedSpans) => ({
  id,
  name,
  plannedMinutes: getPlannedMinutes(visit),
  workedMinutes: countWorkedMinutes(workedSpans),
});

const sumMinutes = entries => ({
  plannedMinutes: sumBy(entries, 'plannedMinutes'),
  workedMinutes: sumBy(entries, 'workedMinutes'),
});

const sumById = entries =>
  sortBy(
    Object.entries(groupBy(entries, 'id')).map(([id, sameIdEntries]) => ({
      id,
      name: sameIdEntries[0].name,
      ...sumMinutes(sameIdEntries),
    })),
    [totals => -totals.plannedMinutes, 'name'],
  );

/**
 * Sums the minutes of the visits that aren't cancelled. The total and `byService`
 * are staff time. `byClient` counts a group once, however many staff work it.
 */
export function summarizeSchedule(occurrences) {
  const visits = occurrences.filter(
    each => isVisit(each) && each.status !== 'cancelled',
  );
  const serviceEntries = visits.map(visit =>
    createEntry(
      visit,
      { id: visit.serviceId, name: visit.serviceName },
      visit.groupId ? listWorkedSpans(visit) : visit.shifts,
    ),
  );
  const clientEntries = sortBy(
    visits,
    visit => -getPlannedMinutes(visit),
  ).flatMap(visit =>
    visit.clients.map(({ id, displayName: name }) => ({
      ...createEntry(
        visit,
        { id, name },
        visit.shifts.filter(shift => shift.clientId === id),
      ),
      visitKey: id + (visit.groupId ?? visit.id),
    })),
  );
  return {
    ...sumMinutes(serviceEntries),
    byService: sumById(serviceEntries),
    byClient: sumById(uniqBy(clientEntries, 'visitKey')),
  };
}
