import { FieldError, NotFoundError } from '../../http/errors.js';
import { canReadClient } from '../../store/scopes.js';
import { createClientNameFilter } from '../clients/queries.js';
import { loadChangeTarget } from './changeTarget.js';
import { checkProposal } from './checkProposal.js';
import { addSupportCaseloads } from './coverage.js';
import { createPersonFilter } from './loadOccurrences.js';
import { presentOccurrences } from './presentOccurrences.js';
import { insertSeries, updateSeries } from './series.js';
import { cancelFrom, changeOccurrence } from './seriesChanges.js';
import { findNamedOccurrence } from './shiftOccurrence.js';

/** Leaves out the members of a group whom the caller may not read. */
export function presentAssignment({ actor }, { clientCount, ...assignment }) {
  const clientIds = assignment.clientIds.filter(id => canReadClient(actor, id));
  return { ...assignment, clientIds };
}

export async function listAssignments(context) {
  const { store, query } = context;
  const { clientId: matching } = await createClientNameFilter(store, query.q);
  const nameFilter = matching
    ? { clientIds: { includesAny: matching.in } }
    : {};
  const page = await store.assignments.list({
    ...query,
    where: { and: [createPersonFilter(query), nameFilter] },
    sort: 'start',
    direction: 'desc',
  });
  return {
    ...page,
    items: page.items.map(item => presentAssignment(context, item)),
  };
}

export async function readOccurrence(context) {
  const { record, query } = context;
  const start = query.occurrenceStart ?? record.start;
  const occurrence = await findNamedOccurrence(context, record, start);
  const [presented] = await presentOccurrences(
    context,
    occurrence ? [occurrence] : [],
  );
  if (!presented) {
    throw new NotFoundError();
  }
  return presented;
}

/** Returns the saved assignment, with the `warnings` of its check. */
export async function saveProposal(context, proposal) {
  const { series, stored } = proposal;
  const { warnings, caseloadGaps } = await checkProposal(context, proposal);
  if (caseloadGaps.length > 0 && !context.body.addSupportCaseload) {
    const [{ staffName, clientName }] = caseloadGaps;
    throw new FieldError('staffId', 'off_caseload', { staffName, clientName });
  }
  await addSupportCaseloads(context, caseloadGaps);
  const assignment = await (stored
    ? updateSeries(context, stored, series)
    : insertSeries(context, series));
  return { ...assignment, warnings };
}

/** The assignment stays, since a shift from an offline device may still name it. */
export async function cancelAssignment(context) {
  const target = await loadChangeTarget(context, context.query);
  const { calendar, series, scope, occurrence, fromDate } = target;
  context.annotateAudit({ scope, fromDate });
  const cancelled = ['this', 'single'].includes(scope)
    ? changeOccurrence(series, occurrence, { cancelled: true })
    : cancelFrom(calendar, series, fromDate);
  return updateSeries(context, series, cancelled);
}
