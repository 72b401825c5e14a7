import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { scheduleAttempt } from './queueTransfers.js';

const MAX_MESSAGE_LENGTH = 1000;

const attemptFields = [
  'evvStatus',
  'evvAttempts',
  'evvBatchId',
  'evvAccountKey',
  'evvRemoteState',
];

// The first match names the cause of a refusal, which the app puts in plain words.
const refusalPatterns = {
  billed: /billed|invoiced/i,
  duplicate: /duplicat|overlap/i,
  staff: /employee|caregiver|worker/i,
  client: /client|member|medicaid|recipient/i,
  reason: /reason ?code|action ?code/i,
  service: /procedure|modifier|service ?code/i,
  payer: /payer|program/i,
  provider: /provider|office/i,
  times: /time|hours|\bdate/i,
};

const classifyRefusal = message =>
  Object.keys(refusalPatterns).find(cause =>
    refusalPatterns[cause].test(message),
  ) ?? 'refused';

function getTransferKind(visit) {
  if (visit.isVoid) {
    return 'void';
  }
  return visit.remoteState ? 'amendment' : 'visit';
}

const buildAttempt = (now, visit, { result, message = '', cause }) => ({
  at: now,
  kind: getTransferKind(visit),
  result,
  cause: cause ?? (result === 'rejected' ? classifyRefusal(message) : null),
  message: message.slice(0, MAX_MESSAGE_LENGTH),
});

/** Remembers a visit that the aggregator has or may have, so as to amend it. */
function getRemoteChanges(batch, visit, { result, remoteState, mayExist }) {
  if (result === 'accepted') {
    return { evvAccountKey: batch.accountKey, evvRemoteState: remoteState };
  }
  return mayExist || visit.isAmendment
    ? { evvAccountKey: batch.accountKey, evvRemoteState: visit.remoteState }
    : {};
}

/**
 * Ends the attempt of `batch` for each of `results`, `{ visit, outcome }`. Errors
 * go on to the next attempt while there is one. A refusal is final.
 */
export async function finishAttempts(context, batch, results) {
  const { orgStore, parts, now } = context;
  const nextAttemptIndex = batch.attemptIndex + 1;
  const canRetry =
    nextAttemptIndex < parts.settings.transferDelaysSeconds.length;
  const resultsById = keyBy(results, 'visit.id');
  const logs = await orgStore.serviceLogs.findAll({
    where: { id: { in: Object.keys(resultsById) } },
    fields: [...attemptFields, 'evvStale'],
    sort: 'id',
    forUpdate: true,
  });
  await orgStore.serviceLogs.updateMany(
    logs.map(log => {
      const { visit, outcome } = resultsById[log.id];
      return {
        ...log,
        ...getRemoteChanges(batch, visit, outcome),
        evvStatus: outcome.result === 'accepted' ? 'accepted' : 'rejected',
        evvAttempts: [...log.evvAttempts, buildAttempt(now, visit, outcome)],
        evvBatchId: null,
      };
    }),
    attemptFields,
  );
  const [staleLogs, currentLogs] = partition(logs, 'evvStale');
  const failedLogs = currentLogs.filter(
    log => canRetry && resultsById[log.id].outcome.result === 'error',
  );
  await scheduleAttempt(context, staleLogs, 0);
  await scheduleAttempt(context, failedLogs, nextAttemptIndex);
}
