import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { getFormatter } from '../../../../rules/formatter.js';
import {
  findPlannedOccurrences,
  loadUsedUnits,
  recordPlannedVisits,
} from './usage.js';

/** Warns of each authorization that the proposed `occurrences` would exceed. */
export async function addAuthorizationWarnings(
  context,
  { assignment, occurrences, warnings },
) {
  const { store, organization, today, translate } = context;
  const authorizations = await store.authorizations.findAll({
    where: {
      clientId: { in: uniq(occurrences.flatMap(each => each.clientIds)) },
      serviceId: {
        in: uniq(occurrences.flatMap(each => each.serviceId ?? [])),
      },
      endDate: { gte: today },
    },
    sort: 'endDate',
  });
  if (authorizations.length === 0) {
    return;
  }
  const { ledger } = await loadUsedUnits(context, authorizations);
  const readUnits = () =>
    authorizations.map(({ id }) => ledger.getUsedUnits(id));
  const proposedGroupIds = new Set(
    occurrences.flatMap(each => each.groupId ?? []),
  );
  const planned = await findPlannedOccurrences(context, authorizations);
  const [groupMates, unrelated] = partition(
    planned.filter(each => each.assignmentId !== assignment.id),
    each => proposedGroupIds.has(each.groupId),
  );
  recordPlannedVisits(context, ledger, unrelated);
  const unitsBefore = readUnits();
  recordPlannedVisits(context, ledger, [...groupMates, ...occurrences]);
  const unitsAfter = readUnits();

  const format = getFormatter(translate.lng, organization.timezone);
  for (const [index, authorization] of authorizations.entries()) {
    const excessUnits = unitsAfter[index] - authorization.units;
    if (excessUnits > 0 && unitsAfter[index] > unitsBefore[index]) {
      const message = translate('billing.authorizationExceeded', {
        count: excessUnits,
        name: authorization.clientName,
        service: authorization.serviceName,
        date: format.toDate(authorization.endDate),
      });
      warnings.push({ code: 'authorization_exceeded', message });
    }
  }
}
