import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { getFormatter } from '../../../../rules/formatter.js';
import { attachGroups, buildGroups } from '../../schedule/groups.js';
import {
  findPlannedOccurrences,
  loadUsedUnits,
  recordPlannedVisits,
} from './usage.js';

/** Returns the units by which a schedule of `occurrences` exceeds each authorization. */
async function countExcessUnits(context, authorizations, occurrences) {
  const { ledger } = await loadUsedUnits(context, authorizations);
  // A proposal shares its coworkers' `groupId` only on the dates that it changes.
  const regrouped = attachGroups(occurrences, buildGroups(occurrences));
  recordPlannedVisits(context, ledger, regrouped);
  return authorizations.map(({ id, units }) =>
    Math.max(0, ledger.getUsedUnits(id) - units),
  );
}

/** Warns of each authorization that `occurrences` exceed by more than the stored series does. */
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
  const [stored, others] = partition(
    await findPlannedOccurrences(context, authorizations),
    each => each.assignmentId === assignment.id,
  );
  const excessAfter = await countExcessUnits(context, authorizations, [
    ...others,
    ...occurrences,
  ]);
  if (excessAfter.every(units => units === 0)) {
    return;
  }
  const excessBefore = await countExcessUnits(context, authorizations, [
    ...others,
    ...stored,
  ]);

  const format = getFormatter(translate.lng, organization.timezone);
  for (const [index, authorization] of authorizations.entries()) {
    if (excessAfter[index] > excessBefore[index]) {
      const message = translate('billing.authorizationExceeded', {
        count: excessAfter[index],
        name: authorization.clientName,
        service: authorization.serviceName,
        date: format.toDate(authorization.endDate),
      });
      warnings.push({ code: 'authorization_exceeded', message });
    }
  }
}
