// What a manager has to do about a shift.
import { isAccurateFix } from './location.js';
import { hasFlag } from './shiftFlags.js';
import { countMinutes } from './time.js';

const FORGOTTEN_AFTER_MINUTES = 16 * 60;
export const LOG_DUE_MINUTES = 2 * 60;
export const APPROVAL_DUE_MINUTES = 24 * 60;

export const hasUnconfirmedFlags = shift =>
  shift.status === 'flagged' && !shift.confirmedAt;

export const isConfirmable = shift =>
  hasUnconfirmedFlags(shift) && Boolean(shift.effectiveEnd);

/** Tells whether `shift` has stated times that no manager has decided on. */
export const hasUnconfirmedTimes = shift =>
  shift.hasPendingCorrection || (shift.manual && !shift.confirmedAt);

/** A visit that didn't happen, or a duplicate, is cancelled by ending it at its start. */
export const isCancelled = shift =>
  shift.effectiveStart === shift.effectiveEnd &&
  (hasFlag(shift, 'duplicate') ||
    shift.corrections.some(({ status }) => status === 'confirmed'));

export const needsLog = shift =>
  Boolean(shift.effectiveEnd) &&
  shift.logStatus === 'none' &&
  !isCancelled(shift);

/** Tells whether the clock-in of `shift` is good enough to pin an address. */
export const hasAdoptableFix = shift =>
  Number.isFinite(shift.clockInAccuracyM) &&
  isAccurateFix({ accuracyM: shift.clockInAccuracyM }) &&
  !hasFlag(shift, 'mocked_location');

const hasEndedBefore = (shift, now, minutes) =>
  Boolean(shift.effectiveEnd) &&
  countMinutes(shift.effectiveEnd, now) >= minutes;

const flagsWithOwnKind = ['manual', 'overlap', 'no_clock_out'];

// In the order in which a manager resolves them.
const exceptionTests = {
  correction: shift => shift.hasPendingCorrection,
  not_clocked_out: (shift, now) =>
    !shift.effectiveEnd &&
    countMinutes(shift.effectiveStart, now) >= FORGOTTEN_AFTER_MINUTES,
  overlap: shift => isConfirmable(shift) && hasFlag(shift, 'overlap'),
  manual: shift => isConfirmable(shift) && shift.manual,
  flagged: shift =>
    isConfirmable(shift) &&
    shift.flags.some(({ code }) => !flagsWithOwnKind.includes(code)),
  no_log: (shift, now) =>
    needsLog(shift) && hasEndedBefore(shift, now, LOG_DUE_MINUTES),
  unapproved: (shift, now) =>
    ['draft', 'submitted'].includes(shift.logStatus) &&
    !isCancelled(shift) &&
    hasEndedBefore(shift, now, APPROVAL_DUE_MINUTES),
  rejected_transfer: shift => Boolean(shift.rejectedLogId),
};

export const exceptionKinds = Object.keys(exceptionTests);

/** `shift.rejectedLogId` names its log whose transfer was rejected, if any. */
export const getExceptionKinds = (shift, now) =>
  exceptionKinds.filter(kind => exceptionTests[kind](shift, now));
