// One run of the job is one step of a batch: it makes a single call to the
// aggregator, stores the outcome, and queues the next step.
import {
  addMinutes,
  countMinutes,
  MINUTES_PER_DAY,
} from '../../../rules/time.js';
import { AggregatorError } from '../../adapters/aggregators/http.js';
import { openConnection, takeSequenceId } from './accounts.js';
import {
  applyOutcomes,
  buildItems,
  findNextCall,
  omitKnownPeople,
} from './batchItems.js';
import { TRANSFER_JOB_NAME } from './queueTransfers.js';

const WORKER_COUNT = 6;
const BUSY_DELAY_SECONDS = 2;
const MAX_RATE_LIMIT_WAITS = 5;
// How long an aggregator keeps a transaction's result.
const RESULT_TIMEOUT_MINUTES = 2 * MINUTES_PER_DAY;
// Longer than a call with its token requests. After it, the caller has died.
const CALL_TIMEOUT_MINUTES = 2;

/**
 * An organization makes one call at a time on all servers, so that its sequence
 * numbers arrive in order, and its outage holds only one worker.
 */
async function hasRunningCall({ orgStore, now }) {
  await orgStore.acquireLock('aggregator-call');
  const callStartedAt = { gt: addMinutes(now, -CALL_TIMEOUT_MINUTES) };
  return (await orgStore.transferBatches.count({ callStartedAt })) > 0;
}

const releaseCall = ({ orgStore }, { batchId, stepIndex }) =>
  orgStore.transferBatches.updateWhere(
    { id: batchId, stepIndex },
    { callStartedAt: null },
  );

function postponeStep({ parts, enqueueJob }, data) {
  const { transferPollSeconds } = parts.settings;
  const delaySeconds = Math.min(BUSY_DELAY_SECONDS, transferPollSeconds);
  return enqueueJob(TRANSFER_JOB_NAME, data, { delaySeconds });
}

const lockBatch = ({ orgStore }, { batchId, stepIndex }) =>
  orgStore.transferBatches.find(
    { id: batchId, stepIndex },
    { forUpdate: true },
  );

/** Stops more logs from joining, before any log is locked. */
const closeBatch = ({ orgStore, now }, { batchId }) =>
  orgStore.transferBatches.updateWhere(
    { id: batchId, startedAt: null },
    { startedAt: now },
  );

/** If the job dies during the call, its rerun must send the visits as updates. */
const markAsPossiblySent = items =>
  items.map(item =>
    item.receipt
      ? item
      : { ...item, record: { ...item.record, isAmendment: true } },
  );

async function prepareStep(context, data) {
  if (await hasRunningCall(context)) {
    await postponeStep(context, data);
    return null;
  }
  const batches = context.orgStore.transferBatches;
  const batch = await lockBatch(context, data);
  if (!batch) {
    return null;
  }
  const connection = await openConnection(context);
  if (batch.accountKey !== connection.accountKey) {
    batch.accountKey = connection.accountKey;
    batch.items = await buildItems(context, connection, batch);
  }
  batch.items = await omitKnownPeople(context, batch);
  if (batch.items.length === 0) {
    await batches.remove(batch.id);
    return null;
  }
  const call = findNextCall(batch.items);
  if (!call.receipt) {
    call.sequenceId = connection.account && (await takeSequenceId(context));
    await batches.update(batch.id, {
      accountKey: batch.accountKey,
      items:
        call.type === 'visit' ? markAsPossiblySent(batch.items) : batch.items,
    });
  }
  await batches.updateWhere({ id: batch.id }, { callStartedAt: context.now });
  return { batch, call, client: connection.client };
}

/** Resolves to `{ outcomes }`, or to `{ error }` if there was no judgement. */
async function makeCall(client, { type, records, receipt, sequenceId }) {
  try {
    const outcomes = await (receipt
      ? client.readResults(type, records, receipt)
      : client.sendRecords(type, records, sequenceId));
    return { outcomes };
  } catch (error) {
    if (!(error instanceof AggregatorError)) {
      throw error;
    }
    return { outcomes: [], error };
  }
}

const isFinal = outcome => outcome.result !== 'pending';

/** Asking for a result is not an attempt, and neither is a short rate limit. */
function findAttemptError({ now }, { batch, call }, reply, rateLimitCount) {
  if (!call.receipt) {
    const shouldWait =
      rateLimitCount > 0 && rateLimitCount <= MAX_RATE_LIMIT_WAITS;
    return shouldWait ? null : reply.error;
  }
  const hasExpired =
    !reply.outcomes.some(isFinal) &&
    countMinutes(batch.startedAt, now) > RESULT_TIMEOUT_MINUTES;
  return hasExpired
    ? new AggregatorError('no_result', 'No result after 48 hours.')
    : null;
}

const toErrorOutcomes = ({ records }, error) =>
  records.map(({ id }) => ({
    id,
    result: 'error',
    cause: error.code,
    message: error.message,
    mayExist: !error.isUndelivered,
  }));

async function finishStep(context, data, step, reply) {
  const { batch, call } = step;
  const batches = context.orgStore.transferBatches;
  if (!(await lockBatch(context, data))) {
    return;
  }
  const rateLimitCount =
    reply.error?.code === 'rate_limit' ? (data.rateLimitCount ?? 0) + 1 : 0;
  const error = findAttemptError(context, step, reply, rateLimitCount);
  const outcomes = error ? toErrorOutcomes(call, error) : reply.outcomes;
  const items = await applyOutcomes(context, batch, call, outcomes);
  if (!items.some(item => item.type === 'visit')) {
    await batches.remove(batch.id);
    return;
  }
  const stepIndex = batch.stepIndex + 1;
  await batches.update(batch.id, { items, stepIndex, callStartedAt: null });
  const mustWait = findNextCall(items).receipt
    ? !(call.receipt && outcomes.some(isFinal))
    : rateLimitCount > 0;
  await context.enqueueJob(
    TRANSFER_JOB_NAME,
    { batchId: batch.id, stepIndex, rateLimitCount },
    { delaySeconds: mustWait ? context.parts.settings.transferPollSeconds : 0 },
  );
}

async function runStep({ data, transact }) {
  if (data.stepIndex === 0) {
    await transact(context => closeBatch(context, data));
  }
  const step = await transact(context => prepareStep(context, data));
  if (!step) {
    return;
  }
  try {
    const reply = await makeCall(step.client, step.call);
    await transact(context => finishStep(context, data, step, reply));
  } catch (error) {
    await transact(context => releaseCall(context, data));
    throw error;
  }
}

export const transferJob = {
  name: TRANSFER_JOB_NAME,
  concurrency: WORKER_COUNT,
  run: runStep,
};
