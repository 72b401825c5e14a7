import sumBy from 'lodash/sumBy.js';
import { hasUnconfirmedTimes } from '../shiftReview.js';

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
];

export const holdCodes = ['not_ended', ...releasableHoldCodes];

/** A visit released from one of these can't make a valid 837P line. */
export const unclaimableHoldCodes = ['no_rate', 'missing_client_data'];

/** With no payer to ask for acceptance, only an outright rejection holds. */
const lacksEvv = (visit, payer) =>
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

/**
 * Prices `visit`, and records it in `ledger` unless it is held. `visit` is a shift
 * with `groupSize`, `needsEvv`, `evvStatus`, `overlaps`, `missingClientFields`,
 * `isAfterDischarge`, and its `releases` by hold code.
 */
export function assessVisit(visit, ledger) {
  const parts = ledger.priceVisit(visit);
  const lines = parts.map(part => part.line);
  const coverages = parts.map(part => part.coverage);
  const codes = findHoldCodes(visit, lines, coverages, ledger);
  const holds = codes.map(code => ({
    code,
    release: visit.releases[code] ?? null,
  }));
  const isHeld = holds.some(hold => !hold.release);
  const isComplete = !codes.some(code => unclaimableHoldCodes.includes(code));
  for (const { line, coverage } of parts) {
    line.claimable = isComplete && Boolean(coverage.payer?.electronicClaims);
  }
  if (!isHeld) {
    ledger.recordLines(lines);
  }
  return { visit, lines, holds, isHeld };
}
