import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';

const MAX_SERVICE_LINES = 50;

/** Lines with the same key share a service line of an 837P. */
export const getClaimLineKey = line =>
  `${line.payerId} ${line.clientId} ${line.serviceDate} ${line.procedureCode} ${line.modifiers}`;

const listGroups = (lines, fields) =>
  Object.values(
    groupBy(lines, line => fields.map(field => line[field]).join()),
  );

/** Payers deny a second line with the same date and code as a duplicate. */
const mergeServiceLines = lines =>
  listGroups(lines, ['serviceDate', 'procedureCode', 'modifiers']).map(
    sourceLines => ({
      serviceDate: sourceLines[0].serviceDate,
      procedureCode: sourceLines[0].procedureCode,
      modifiers: sourceLines[0].modifiers,
      units: sumBy(sourceLines, 'units'),
      amountCents: sumBy(sourceLines, 'amountCents'),
      sourceLines,
    }),
  );

/**
 * Groups one client's `lines` into claims: one for each payer, authorization
 * and place of service, with at most 50 service lines.
 */
export function buildClaims(lines) {
  const claimLines = lines.filter(
    line => line.claimable && !line.claimCycleId && line.units > 0,
  );
  const fields = ['payerId', 'authorizationId', 'placeOfService'];
  return listGroups(claimLines, fields).flatMap(group =>
    chunk(mergeServiceLines(group), MAX_SERVICE_LINES).map(serviceLines => ({
      payerId: group[0].payerId,
      authorizationId: group[0].authorizationId,
      placeOfService: group[0].placeOfService,
      amountCents: sumBy(serviceLines, 'amountCents'),
      serviceLines,
    })),
  );
}
