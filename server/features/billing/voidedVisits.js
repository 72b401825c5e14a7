// These read the logs, since a log's event may precede the update of `shift.logStatus`.
import partition from 'lodash/partition.js';

/** Leaves out a draft that was voided unsubmitted, as another author's log replaced it. */
export async function readVisitLogs({ orgStore }, { id, clientId }) {
  const logs = await orgStore.serviceLogs.findAll({
    where: {
      clientId,
      shiftId: id,
      or: [{ voidedAt: null }, { submittedAt: { ne: null } }],
    },
    fields: ['voidedAt', 'history'],
  });
  const [voidedLogs, [currentLog]] = partition(logs, 'voidedAt');
  return { voidedLogs, currentLog };
}

export const hasOnlyVoidedLogs = ({ voidedLogs, currentLog }) =>
  voidedLogs.length > 0 && !currentLog;

/** A void after `billedAt` stands until a replacement log is approved. */
export function isClaimVoided(logs, billedAt) {
  const { voidedLogs, currentLog } = logs;
  const isReplaced = currentLog?.history.some(
    ({ action }) => action === 'approve',
  );
  return (
    hasOnlyVoidedLogs(logs) ||
    (!isReplaced && voidedLogs.some(({ voidedAt }) => voidedAt >= billedAt))
  );
}
