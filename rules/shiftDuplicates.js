// An entry is a shift that the office entered for a worker. The worker's own copy
// of that visit may arrive afterwards, and only one of the two may count.
import { replacePendingCorrection } from './shiftCorrections.js';
import { createFlag, mergeFlags } from './shiftFlags.js';
import { countSharedWorkedMinutes } from './shiftOverlap.js';

const isSameOccurrence = (first, second) =>
  Boolean(first.occurrenceStart) &&
  first.assignmentId === second.assignmentId &&
  first.occurrenceStart === second.occurrenceStart;

const sharesHalfOfShorter = (first, second) =>
  2 * countSharedWorkedMinutes(first, second) >=
  Math.min(first.minutes, second.minutes);

const hasSubmittedLog = shift =>
  ['submitted', 'approved'].includes(shift.logStatus);

/**
 * Returns the shifts that must stop counting, of the ended `copy` and the `entries`
 * for its worker and client. The copy wins unless an entry's log was submitted.
 */
export function selectDuplicates(copy, entries) {
  const matches = entries.filter(
    entry => isSameOccurrence(copy, entry) || sharesHalfOfShorter(copy, entry),
  );
  return matches.some(hasSubmittedLog) ? [copy] : matches;
}

/** A duplicate keeps its captured times, and counts as zero minutes until corrected. */
export const getDuplicateChanges = shift => ({
  adjustedClockOutAt: shift.effectiveStart,
  flags: mergeFlags(shift.flags, [createFlag('duplicate')]),
  corrections: replacePendingCorrection(shift),
  hasPendingCorrection: false,
});
