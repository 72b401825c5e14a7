import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { hasUnconfirmedTimes } from '../shiftReview.js';
import { getClaimLineKey } from './claims.js';

export const releasableHoldCodes = [
  'unconfirmed_times',
  'no_approved_log',
  'evv_not_accepted',
  'no_authorization',
  'authorization_exhausted',
  'no_rate',
  'missing_client_data',
  'overlap',
  'client_discharged',
  'same_day_held',
];

export const holdCodes = ['not_ended', ...releasableHoldCodes];

/** A visit released from one of these can't make a valid 837P line. */
export const unclaimableHoldCodes = ['no_rate', 'missing_client_data'];

/** With no payer to ask for acceptance, only an outright rejection holds. */
export const lacksEvv = (visit, payer) =>
  visit.needsEvv &&
  (payer
    ? payer.requiresEvv && visit.evvStatus !== 'accepted'
    : visit.evvStatus === 'rejected');

const lacksAuthorization = ({ payer, authorization, isPayerUnknown }) =>
  isPayerUnknown || (payer?.requiresAuthorization && !authorization);

function exceedsAuthorization({ payer, authorization }, lines, ledger) {
  if (!authorization || !payer.requiresAuthorization) {
    return false;
  }
  const units = sumBy(lines, line =>
    line.authorizationId === authorization.id ? line.units : 0,
  );
  const leftUnits = authorization.units - ledger.getUsedUnits(authorization.id);
  return units > 0 && units > leftUnits;
}

function findHoldCodes(visit, lines, coverages, ledger) {
  // Nothing is sent before approval, so until then EVV isn't a hold of its own.
  const awaitsLog =
    visit.logStatus !== 'approved' && !visit.releases.no_approved_log;
  const applies = {
    not_ended: !visit.effectiveEnd,
    unconfirmed_times: hasUnconfirmedTimes(visit),
    no_approved_log: visit.logStatus !== 'approved',
    evv_not_accepted:
      !awaitsLog && coverages.some(({ payer }) => lacksEvv(visit, payer)),
    no_authorization: coverages.some(lacksAuthorization),
    authorization_exhausted: coverages.some(coverage =>
      exceedsAuthorization(coverage, lines, ledger),
    ),
    no_rate: lines.some(line => line.payerId && line.rateCents === null),
    missing_client_data:
      visit.missingClientFields.length > 0 &&
      coverages.some(({ payer }) => payer?.electronicClaims),
    overlap: visit.overlaps,
    client_discharged: visit.isAfterDischarge,
  };
  return holdCodes.filter(code => applies[code]);
}

function checkVisit(visit, ledger, heldLineKeys = new Set()) {
  const parts = ledger.priceVisit(visit);
  const lines = parts.map(part => part.line);
  const coverages = parts.map(part => part.coverage);
  const codes = findHoldCodes(visit, lines, coverages, ledger);
  const hasOpenHold = () => codes.some(code => !visit.releases[code]);
  const isComplete = !codes.some(code => unclaimableHoldCodes.includes(code));
  for (const { line, coverage } of parts) {
    line.claimable = isComplete && Boolean(coverage.payer?.electronicClaims);
  }
  const sharesHeldLine = lines.some(
    line => line.claimable && heldLineKeys.has(getClaimLineKey(line)),
  );
  if (sharesHeldLine && !hasOpenHold()) {
    codes.push('same_day_held');
  }
  const holds = codes.map(code => ({
    code,
    release: visit.releases[code] ?? null,
  }));
  return { visit, lines, holds, isHeld: hasOpenHold() };
}

/** A payer would deny a held line as a duplicate if its date were claimed first. */
function findHeldLineKeys(visits, ledger) {
  const visitsByDay = groupBy(
    visits,
    visit => `${visit.clientId} ${visit.serviceDate}`,
  );
  const heldLines = Object.values(visitsByDay)
    .filter(dayVisits => dayVisits.length > 1)
    .flat()
    .map(visit => checkVisit(visit, ledger))
    .filter(assessment => assessment.isHeld)
    .flatMap(assessment => assessment.lines);
  // A daily unit is claimed once, by whichever visit comes first.
  return new Set(
    heldLines
      .filter(line => line.units > 0 && line.unit !== 'day')
      .map(getClaimLineKey),
  );
}

/**
 * Prices `visits` in order, and records in `ledger` those that aren't held. Pass
 * all of a date's visits together. A visit is a shift with `groupSize`, `needsEvv`,
 * `evvStatus`, `overlaps`, `missingClientFields`, `isAfterDischarge`, and its
 * `releases` by hold code. Returns `{ visit, lines, holds, isHeld }` for each.
 */
export function assessVisits(visits, ledger) {
  const heldLineKeys = findHeldLineKeys(visits, ledger);
  return visits.map(visit => {
    const assessment = checkVisit(visit, ledger, heldLineKeys);
    if (!assessment.isHeld) {
      ledger.recordLines(assessment.lines);
    }
    return assessment;
  });
}
