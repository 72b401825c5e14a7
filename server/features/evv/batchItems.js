// An item is `{ type, record, receipt? }`. A batch lists its staff, then its
// clients, then its visits, and works on one type until none of it is left.
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { findVisitProblems } from '../../../rules/visitProblems.js';
import { finishAttempts } from './attempts.js';
import { loadVisits, visitLogFields } from './loadVisits.js';
import { selectSendableLogs } from './queueTransfers.js';

const isVisit = item => item.type === 'visit';

const FAILED_CHECKS = { result: 'rejected', cause: 'checks' };

/** Reads the batch's logs as they are now. One that fails the checks isn't sent. */
export async function buildItems(context, connection, batch) {
  const { serviceLogs } = context.orgStore;
  const where = { evvBatchId: batch.id };
  await serviceLogs.updateWhere(where, { evvStale: false });
  const logs = await selectSendableLogs(
    context,
    connection,
    await serviceLogs.findAll({ where, fields: visitLogFields }),
  );
  const { account } = connection;
  const [failed, passed] = partition(
    await loadVisits(context, connection, logs),
    visit => account && findVisitProblems(visit, account.kind).length > 0,
  );
  await finishAttempts(
    context,
    batch,
    failed.map(visit => ({ visit, outcome: FAILED_CHECKS })),
  );
  // A void goes before the visit that replaces it.
  const visits = sortBy(passed, visit => !visit.isVoid);
  const people = (connection.client?.personTypes ?? []).flatMap(type =>
    uniqBy(visits, `${type}.id`).map(visit => ({ type, record: visit[type] })),
  );
  return [...people, ...visits.map(record => ({ type: 'visit', record }))];
}

/** Leaves out the people whom the aggregator already has as they are. */
export async function omitKnownPeople({ orgStore }, { accountKey, items }) {
  const people = items.filter(item => !isVisit(item));
  const known = await orgStore.aggregatorPeople.findAll({
    where: { accountKey, id: { in: people.map(item => item.record.id) } },
  });
  const knownById = keyBy(known, 'id');
  return items.filter(
    ({ record }) => !isEqual(record, knownById[record.id]?.record),
  );
}

/** Returns the next call: send unsent `records`, or with `receipt` ask for theirs. */
export function findNextCall(items) {
  const { type } = items[0];
  const sameType = items.filter(item => item.type === type);
  const { receipt } = sameType.find(item => !item.receipt) ?? sameType[0];
  const records = sameType
    .filter(item => item.receipt === receipt)
    .map(item => item.record);
  return { type, receipt, records };
}

async function saveKnownPeople({ orgStore }, { accountKey }, records) {
  await orgStore.acquireLock('aggregator-people');
  const ids = records.map(record => record.id);
  await orgStore.aggregatorPeople.removeWhere({ id: { in: ids } });
  await orgStore.aggregatorPeople.insertMany(
    records.map(record => ({ id: record.id, accountKey, record })),
  );
}

/** Stores the `outcomes` of `call`, and returns the items that remain. */
export async function applyOutcomes(context, batch, call, outcomes) {
  const outcomesById = keyBy(outcomes, 'id');
  const selectRecords = result =>
    call.records.filter(({ id }) => outcomesById[id]?.result === result);
  if (isVisit(call)) {
    await context.orgStore.serviceLogs.updateWhere(
      {
        id: { in: selectRecords('pending').map(({ id }) => id) },
        evvStatus: 'queued',
      },
      { evvStatus: 'sent' },
    );
  } else {
    await saveKnownPeople(context, batch, selectRecords('accepted'));
  }

  const results = [];
  const remainingItems = [];
  for (const item of batch.items) {
    const { type, record } = item;
    const outcome = type === call.type && outcomesById[record.id];
    // A visit fails with its staff member or its client.
    const personOutcome = isVisit(item) && outcomesById[record[call.type]?.id];
    if (['rejected', 'error'].includes(personOutcome?.result)) {
      results.push({
        visit: record,
        outcome: { ...personOutcome, mayExist: false },
      });
    } else if (!outcome) {
      remainingItems.push(item);
    } else if (outcome.result === 'pending') {
      remainingItems.push({ ...item, receipt: outcome.receipt });
    } else if (isVisit(item)) {
      results.push({ visit: record, outcome });
    }
  }
  await finishAttempts(context, batch, results);
  return remainingItems;
}
