// Every write of a shift's times or flags goes through this module, which keeps
// the derived columns, duplicates and overlap flags right and emits `shift.changed`
// with `{ shift, previous }`. `previous` is null for a new shift.
import {
  getDuplicateChanges,
  selectDuplicates,
} from '../../../rules/shiftDuplicates.js';
import { deriveShiftFields } from '../../../rules/shiftFields.js';
import { createFlag, hasFlag, omitFlag } from '../../../rules/shiftFlags.js';
import { isOverlap } from '../../../rules/shiftOverlap.js';
import {
  haveTimesChanged,
  MAX_SHIFT_MINUTES,
} from '../../../rules/shiftTimes.js';
import { addMinutes } from '../../../rules/time.js';

export async function insertShift(context, values) {
  const { orgStore, organization } = context;
  const shift = await orgStore.shifts.insert({
    ...values,
    ...deriveShiftFields(values, organization.timezone),
  });
  await context.emitEvent('shift.changed', { shift, previous: null });
  return shift;
}

/** A new flag withdraws the confirmation, so that a manager looks again. */
async function writeShift(context, previous, changes) {
  const { orgStore, organization } = context;
  const hasNewFlag = changes.flags?.some(
    ({ code }) => !hasFlag(previous, code),
  );
  const shift = await orgStore.shifts.update(previous.id, {
    ...changes,
    ...(hasNewFlag && { confirmedAt: null, confirmedBy: null }),
    ...deriveShiftFields({ ...previous, ...changes }, organization.timezone),
  });
  await context.emitEvent('shift.changed', { shift, previous });
  return shift;
}

/** Adds the flag `code`, if the shift lacks it. */
export async function flagShift(context, shiftId, code) {
  const shift = await context.orgStore.shifts.getForUpdate(shiftId);
  if (!hasFlag(shift, code)) {
    const flags = [...shift.flags, createFlag(code)];
    await writeShift(context, shift, { flags });
  }
}

export async function findOverlappingShifts({ orgStore }, shift) {
  if (!shift.effectiveEnd) {
    return [];
  }
  const endsLater = { effectiveEnd: { gt: shift.effectiveStart } };
  const candidates = await orgStore.shifts.findAll({
    where: {
      id: { ne: shift.id },
      effectiveStart: { lt: shift.effectiveEnd },
      or: [
        { staffId: shift.staffId, ...endsLater },
        { clientId: shift.clientId, ...endsLater },
      ],
    },
  });
  return candidates.filter(candidate => isOverlap(shift, candidate));
}

async function clearResolvedOverlap(context, shiftId) {
  const shift = await context.orgStore.shifts.getForUpdate(shiftId);
  if ((await findOverlappingShifts(context, shift)).length === 0) {
    await writeShift(context, shift, { flags: omitFlag(shift, 'overlap') });
  }
}

async function updateOverlapFlags(context, previous, shift) {
  // Two shifts that end at once would otherwise each see the other as running.
  await context.orgStore.acquireLock(`overlaps:${shift.clientId}`);
  const formerlyOverlapping = await findOverlappingShifts(context, previous);
  // An offline clock-in is flagged beside a running shift, whose end is unknown.
  if (formerlyOverlapping.length > 0 || hasFlag(shift, 'overlap')) {
    for (const { id } of [shift, ...formerlyOverlapping]) {
      await clearResolvedOverlap(context, id);
    }
  }
  for (const { id } of await findOverlappingShifts(context, shift)) {
    await flagShift(context, id, 'overlap');
    await flagShift(context, shift.id, 'overlap');
  }
}

/**
 * Compares `shift`, which has just ended, with what the office entered between its
 * clock-in and its arrival. Returns it as it stands afterwards.
 */
async function cancelDuplicates(context, shift) {
  const entries = await context.orgStore.shifts.findAll({
    where: {
      staffId: shift.staffId,
      clientId: shift.clientId,
      enteredBy: { ne: null },
      createdAt: { gt: shift.clockInAt, lte: shift.createdAt },
      effectiveEnd: { gt: addMinutes(shift.clockInAt, -MAX_SHIFT_MINUTES) },
      minutes: { gt: 0 },
    },
    forUpdate: true,
  });
  const cancelledShifts = [];
  for (const duplicate of selectDuplicates(shift, entries)) {
    const changes = getDuplicateChanges(duplicate);
    cancelledShifts.push(await updateShift(context, duplicate, changes));
  }
  return cancelledShifts.find(({ id }) => id === shift.id) ?? shift;
}

/** Applies `changes`, and returns the shift as all listeners have left it. */
export async function updateShift(context, previous, changes) {
  const written = await writeShift(context, previous, changes);
  const mayBeCopy =
    !previous.effectiveEnd && written.minutes > 0 && !written.enteredBy;
  // Before the overlap flags, which would withdraw an entry's confirmation.
  const shift = mayBeCopy ? await cancelDuplicates(context, written) : written;
  if (haveTimesChanged(previous, shift)) {
    await updateOverlapFlags(context, previous, shift);
  }
  return context.orgStore.shifts.get(shift.id);
}
