import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import {
  hasUnconfirmedTimes,
  isCancelled,
} from '../../../rules/shiftReview.js';
import { addMinutes } from '../../../rules/time.js';
import { findByIds } from '../../store/findByIds.js';
import { isFormerAddress, openConnection } from './accounts.js';

export const TRANSFER_JOB_NAME = 'transfer-visits';

// The lower of the aggregators' limits for one call.
const MAX_BATCH_SIZE = 100;
// How long a new batch takes more logs, as a fraction of the first delay.
const JOIN_WINDOW_FRACTION = 0.1;

const statusesByNotice = {
  withdrawn: 'not_sent',
  evv_disabled: 'not_sent',
  service_exempt: 'not_sent',
  unconfirmed: 'queued',
  no_aggregator: 'queued',
};

/** Returns why `log` can't be sent now, or null. */
function findNotice({ organization }, connection, log) {
  const wasSent = connection.client
    ? log.evvAccountKey === connection.accountKey
    : Boolean(log.evvAccountKey);
  const isWithdrawn = log.voidedAt || isCancelled(log.shift);
  if (isWithdrawn && !wasSent) {
    return 'withdrawn';
  }
  if (!organization.evvEnabled) {
    return 'evv_disabled';
  }
  if (!log.evvRequired && !wasSent) {
    return 'service_exempt';
  }
  if (!isWithdrawn && hasUnconfirmedTimes(log.shift)) {
    return 'unconfirmed';
  }
  return connection.client ? null : 'no_aggregator';
}

/**
 * Returns those of `logs` that can be sent, each with its `shift`. The others
 * leave their batch, and get an `evvNotice` that says why.
 */
export async function selectSendableLogs(context, connection, logs) {
  const { orgStore } = context;
  const shiftsById = await findByIds(
    orgStore.shifts,
    logs.map(log => log.shiftId),
  );
  const { sendable = [], ...logsByNotice } = groupBy(
    logs.map(log => ({ ...log, shift: shiftsById[log.shiftId] })),
    log => findNotice(context, connection, log) ?? 'sendable',
  );
  for (const [evvNotice, heldLogs] of Object.entries(logsByNotice)) {
    await orgStore.serviceLogs.updateWhere(
      { id: { in: heldLogs.map(log => log.id) } },
      { evvStatus: statusesByNotice[evvNotice], evvNotice, evvBatchId: null },
    );
  }
  return sendable;
}

/** Adds `logCount` logs to a batch that is younger than `windowSeconds`, if one has room. */
async function joinOpenBatch({ orgStore, now }, logCount, windowSeconds) {
  const batches = orgStore.transferBatches;
  const batch = await batches.find(
    {
      attemptIndex: 0,
      startedAt: null,
      createdAt: { gt: addMinutes(now, -windowSeconds / 60) },
      logCount: { lte: MAX_BATCH_SIZE - logCount },
    },
    { fields: ['logCount'], forUpdate: true },
  );
  if (batch) {
    await batches.updateWhere(
      { id: batch.id },
      { logCount: batch.logCount + logCount },
    );
  }
  return batch?.id;
}

/** First attempts share a batch. Its delay starts once no more logs can join. */
async function reserveBatch(context, logCount, attemptIndex) {
  const { orgStore, parts, enqueueJob } = context;
  const delaySeconds = parts.settings.transferDelaysSeconds[attemptIndex];
  const windowSeconds =
    attemptIndex === 0 ? delaySeconds * JOIN_WINDOW_FRACTION : 0;
  const openBatchId =
    windowSeconds > 0 &&
    (await joinOpenBatch(context, logCount, windowSeconds));
  if (openBatchId) {
    return openBatchId;
  }
  const [batchId] = await orgStore.transferBatches.insertMany([
    { attemptIndex, logCount },
  ]);
  await enqueueJob(
    TRANSFER_JOB_NAME,
    { batchId, stepIndex: 0 },
    { delaySeconds: windowSeconds + delaySeconds },
  );
  return batchId;
}

export async function scheduleAttempt(context, logs, attemptIndex) {
  const logIds = logs.map(log => log.id);
  for (const ids of chunk(logIds, MAX_BATCH_SIZE)) {
    const evvBatchId = await reserveBatch(context, ids.length, attemptIndex);
    await context.orgStore.serviceLogs.updateWhere(
      { id: { in: ids } },
      { evvStatus: 'queued', evvNotice: null, evvBatchId },
    );
  }
}

/**
 * Sends the present state of a log: the visit, an amendment or a void. A log that
 * is already in a batch is marked stale, and is queued again once that finishes.
 */
export async function queueTransfer(context, logId) {
  const { serviceLogs } = context.orgStore;
  const fields = [
    'shiftId',
    'voidedAt',
    'evvRequired',
    'evvAccountKey',
    'evvBatchId',
  ];
  const log = await serviceLogs.find(
    { id: logId },
    { fields, forUpdate: true },
  );
  if (log.evvBatchId) {
    await serviceLogs.updateWhere({ id: logId }, { evvStale: true });
    return;
  }
  const connection = await openConnection(context);
  const sendableLogs = await selectSendableLogs(context, connection, [log]);
  await scheduleAttempt(context, sendableLogs, 0);
}

/** Queues every log that matches `where` and is in no batch. Returns their count. */
export async function queueMatchingLogs(context, where) {
  const logs = await context.orgStore.serviceLogs.findAll({
    where: { ...where, evvBatchId: null },
    fields: [],
    sort: 'id',
    forUpdate: true,
  });
  await scheduleAttempt(context, logs, 0);
  return logs.length;
}

/** Queues the visits that another address of the aggregator in `settings` accepted. */
export async function queueForNewAddress(context, settings) {
  const { serviceLogs } = context.orgStore;
  // A call that is running may still end in the former address's acceptance.
  await serviceLogs.updateWhere(
    { evvBatchId: { ne: null } },
    { evvStale: true },
  );
  const isAccepted = { evvStatus: 'accepted', voidedAt: null };
  const accounts = await serviceLogs.aggregate({
    where: { ...isAccepted, evvAccountKey: { ne: null } },
    groupBy: ['evvAccountKey'],
  });
  const formerKeys = accounts
    .map(account => account.evvAccountKey)
    .filter(accountKey => isFormerAddress(accountKey, settings));
  await queueMatchingLogs(context, {
    ...isAccepted,
    evvAccountKey: { in: formerKeys },
  });
}
