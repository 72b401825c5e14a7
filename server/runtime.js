import noop from 'lodash/noop.js';
import { recordAudits } from './features/audit/recordAudit.js';
import { createTokenService } from './features/auth/tokenService.js';
import { checkDataKey } from './features/dataKeys/checkDataKey.js';
import { createCallerTransactions } from './http/callerTransactions.js';
import { defineRoute } from './http/defineRoute.js';
import { receiptsTable } from './http/receipts.js';
import { loadFeatures } from './loadFeatures.js';
import { createCipher } from './store/cipher.js';
import { createTransactionBatcher } from './store/createTransactionBatcher.js';
import { createStoreClass } from './store/Store.js';
import { loadTranslator } from './translations.js';

function createTransactionContext(runtime, store) {
  const { parts } = runtime;
  const { transaction, now } = store.access;
  const context = {
    runtime,
    parts,
    now,
    /** In a request, narrowed to the records that the caller may read. */
    store,
    /** All of the organization's records. */
    orgStore: store,
    /** Queues a job that starts after the commit. `data` holds ids only. */
    enqueueJob: (name, data, { delaySeconds = 0 } = {}) =>
      parts.queue.send(transaction, {
        name,
        payload: { ...data, orgId: store.orgId },
        delaySeconds,
      }),
    /** Leaves a started `write` for the commit to await, which saves a round trip. */
    awaitAtCommit(write) {
      write.catch(noop);
      transaction.finalWrites.push(write);
    },
    /** Runs every feature's listener for `eventName` in this transaction. */
    async emitEvent(eventName, payload) {
      for (const feature of runtime.features) {
        await feature.listeners?.[eventName]?.(context, payload);
      }
    },
  };
  return context;
}

/** Combines `parts` and the features into what requests, jobs and commands use. */
export async function assembleRuntime(parts, cipher) {
  const features = await loadFeatures();
  const collect = key => features.flatMap(feature => feature[key] ?? []);
  const tables = [receiptsTable, ...collect('tables')];
  const Store = createStoreClass(tables);

  const runtime = {
    parts,
    features,
    tables,
    cipher,
    routes: collect('routes').map(defineRoute),
    jobs: collect('jobs'),
    mailTemplates: Object.assign({}, ...collect('mailTemplates')),
    counters: Object.assign({}, ...collect('counters')),
    tokens: createTokenService(parts),
    getTranslator: await loadTranslator(features),

    /**
     * Runs `work(context)` in a transaction. `orgId` is null for global tables.
     * With `options.isReadOnly`, a write or a lock on PostgreSQL throws.
     */
    transact: (orgId, work, options) =>
      parts.database.transact(
        orgId,
        transaction => {
          const now = parts.clock.now();
          const store = new Store({ transaction, cipher, now });
          return work(createTransactionContext(runtime, store));
        },
        options,
      ),
  };
  return Object.assign(runtime, createCallerTransactions(runtime.transact), {
    /** `auditRead(orgId, entry)` resolves once `entry` is committed. */
    auditRead: createTransactionBatcher(runtime.transact, recordAudits),
  });
}

/** Refuses to start unless DATA_KEY is the key that the data is encrypted with. */
export async function createRuntime(parts) {
  const runtime = await assembleRuntime(
    parts,
    createCipher(parts.settings.dataKey),
  );
  await runtime.transact(null, checkDataKey);
  return runtime;
}
