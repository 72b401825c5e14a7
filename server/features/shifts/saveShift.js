// Every write of a shift's times or flags goes through this module, which keeps
// the derived columns and overlap flags right and emits `shift.changed` with
// `{ shift, previous }`. `previous` is null for a new shift.
import { deriveShiftFields } from '../../../rules/shiftFields.js';
import { createFlag, mergeFlags } from '../../../rules/shiftFlags.js';
import { isOverlap } from '../../../rules/shiftOverlap.js';

export async function insertShift(context, values) {
  const { orgStore, organization } = context;
  const shift = await orgStore.shifts.insert({
    ...values,
    ...deriveShiftFields(values, organization.timezone),
  });
  await context.emitEvent('shift.changed', { shift, previous: null });
  return shift;
}

async function writeShift(context, previous, changes) {
  const { orgStore, organization } = context;
  const shift = await orgStore.shifts.update(previous.id, {
    ...changes,
    ...deriveShiftFields({ ...previous, ...changes }, organization.timezone),
  });
  await context.emitEvent('shift.changed', { shift, previous });
  return shift;
}

/** Adds the flag `code`, if the shift lacks it, for a manager to confirm anew. */
export async function flagShift(context, shiftId, code) {
  const shift = await context.orgStore.shifts.getForUpdate(shiftId);
  const flags = mergeFlags(shift.flags, [createFlag(code)]);
  if (flags.length > shift.flags.length) {
    const unconfirmed = { confirmedAt: null, confirmedBy: null };
    await writeShift(context, shift, { flags, ...unconfirmed });
  }
}

export async function findOverlappingShifts({ orgStore }, shift) {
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

/** Applies `changes`, and returns the shift as all listeners have left it. */
export async function updateShift(context, previous, changes) {
  const shift = await writeShift(context, previous, changes);
  const overlapping = shift.effectiveEnd
    ? await findOverlappingShifts(context, shift)
    : [];
  for (const { id } of overlapping) {
    await flagShift(context, id, 'overlap');
    await flagShift(context, shift.id, 'overlap');
  }
  return context.orgStore.shifts.get(shift.id);
}
