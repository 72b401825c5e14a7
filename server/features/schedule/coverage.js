// Nobody is scheduled with a client who isn't on their caseload on that date.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import min from 'lodash/min.js';
import { isCaseloadActive } from '../../../rules/caseloads.js';
import { isActiveStaff } from '../../../rules/staff.js';
import { addDays, LAST_DATE } from '../../../rules/time.js';
import { recordAudits } from '../audit/recordAudit.js';
import { createUnendedCaseloadFilter } from '../caseloads/queries.js';

/**
 * Returns `isCovered(staffId, clientId, date)` for the people of `occurrences`,
 * which are in time order. An admin covers every client, and nobody who has been
 * deactivated covers any.
 */
export async function loadCoverage({ orgStore, today }, occurrences) {
  const staffIds = [
    ...new Set(occurrences.flatMap(({ staffId }) => staffId ?? [])),
  ];
  const members = await orgStore.staff.findAll({
    where: { id: { in: staffIds } },
    fields: ['role', 'active'],
  });
  const earliestDate = min([occurrences[0]?.date, today]);
  const caseloads = await orgStore.caseloads.findAll({
    where: {
      staffId: { in: staffIds },
      ...createUnendedCaseloadFilter(earliestDate),
    },
    fields: ['staffId', 'clientId', 'startDate', 'endDate'],
  });
  const membersById = keyBy(members, 'id');
  const caseloadsByPair = groupBy(
    caseloads,
    each => each.staffId + each.clientId,
  );
  return (staffId, clientId, date) =>
    isActiveStaff(membersById[staffId]) &&
    (membersById[staffId].role === 'admin' ||
      (caseloadsByPair[staffId + clientId] ?? []).some(caseload =>
        isCaseloadActive(caseload, date),
      ));
}

/** Merges the dates of `occurrences`, which are in time order, into runs. */
function toDateRuns(occurrences) {
  const runs = [];
  for (const { date, endDate } of occurrences) {
    const lastRun = runs.at(-1);
    if (!lastRun || date > addDays(lastRun.endDate, 1)) {
      runs.push({ startDate: date, endDate });
    } else if (endDate > lastRun.endDate) {
      lastRun.endDate = endDate;
    }
  }
  return runs;
}

/**
 * Returns `{ staffId, staffName, clientId, runs, isLongTerm }` for each pair that
 * lacks a caseload in `occurrences`. `continuingPeriod` is a period that goes on
 * after them, if there is one: a gap in it is long-term.
 */
export async function findCaseloadGaps(context, occurrences, continuingPeriod) {
  const { today } = context;
  const continuation = continuingPeriod && {
    ...continuingPeriod,
    date: continuingPeriod.lastDate ?? LAST_DATE,
    isLongTerm: true,
  };
  const staffed = [...occurrences, continuation].filter(each => each?.staffId);
  const isCovered = await loadCoverage(context, staffed);
  const uncovered = staffed.flatMap(occurrence => {
    const { staffId, date } = occurrence;
    return occurrence.clientIds
      .filter(
        clientId =>
          !isCovered(staffId, clientId, date) &&
          !(date < today && isCovered(staffId, clientId, today)),
      )
      .map(clientId => ({ ...occurrence, clientId }));
  });
  return Object.values(
    groupBy(uncovered, each => each.staffId + each.clientId),
  ).map(pairOccurrences => {
    const { staffId, staffName, clientId, isLongTerm } = pairOccurrences.at(-1);
    const runs = isLongTerm ? [] : toDateRuns(pairOccurrences);
    return { staffId, staffName, clientId, runs, isLongTerm };
  });
}

export async function addSupportCaseloads(context, gaps) {
  await context.orgStore.caseloads.insertMany(
    gaps.flatMap(({ staffId, clientId, runs }) =>
      runs.map(run => ({ staffId, clientId, role: 'support', ...run })),
    ),
  );
  await recordAudits(
    context,
    gaps.map(({ staffId, clientId }) => ({
      action: 'assignment.addSupportCaseload',
      recordId: staffId,
      clientId,
    })),
  );
}
