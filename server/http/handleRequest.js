// The one path of every request: token, transaction, live permissions, scoped
// store, `:id` record, validation, handler, audit entry and receipt.
import { hasPermission, PUBLIC } from '../../rules/permissions.js';
import { recordAudit } from '../features/audit/recordAudit.js';
import { ForbiddenError, HttpError } from './errors.js';
import { findRepeatedResult, saveReceipt } from './receipts.js';
import { parseRouteInput, readClockSkewMs } from './requestInput.js';

function createRequestContext(runtime, request, reply) {
  const auditNotes = {};
  return {
    runtime,
    parts: runtime.parts,
    request,
    reply,
    params: request.params,
    translate: runtime.getTranslator(request.headers['accept-language']),
    auditNotes,
    /** Sets `recordId`, `clientId` or details on the request's audit entry. */
    annotateAudit: notes => Object.assign(auditNotes, notes),
  };
}

/** Returns a function that runs `work(context)` in a transaction as the caller. */
function createActorTransactor(route, requestContext) {
  const { runtime, request } = requestContext;
  const claims = runtime.tokens.verifyBearer(request.headers.authorization);
  const isPlainRead = route.method === 'GET' && route.transaction;
  const transact = isPlainRead
    ? runtime.readAsCaller
    : runtime.transactAsCaller;
  return work =>
    transact(claims, async (context, caller) => {
      Object.assign(context, requestContext, caller);
      if (!hasPermission(context.actor, route.permission)) {
        throw new ForbiddenError();
      }
      context.store = context.orgStore.scopeTo(context.actor);
      context.clockSkewMs = readClockSkewMs(request, context.now);
      return work(context);
    });
}

/** A write locks its `:id` record until the transaction ends. */
async function loadInput(route, { store, params, request, translate }) {
  let record;
  if (route.idTable) {
    const repository = store[route.idTable];
    record = await (route.method === 'GET'
      ? repository.get(params.id)
      : repository.getForUpdate(params.id));
  }
  return { record, ...parseRouteInput(route, request, translate) };
}

function getClientId(tableName, record) {
  return tableName === 'clients' ? record?.id : record?.clientId;
}

function auditRequest(route, context, result) {
  const { recordId, clientId, ...details } = context.auditNotes;
  return recordAudit(context, {
    action: route.audit,
    recordId: recordId ?? result?.id ?? context.record?.id,
    clientId:
      clientId ??
      getClientId(route.idTable, context.record) ??
      getClientId(route.table, result),
    fields: Object.keys(context.body ?? {}).filter(name => name !== 'base'),
    details,
  });
}

async function finishRequest(route, context, result) {
  await Promise.all([
    route.audit && auditRequest(route, context, result),
    saveReceipt(route, context, result?.id),
  ]);
  return route.present(context, result);
}

const runInTransaction = (route, transact) =>
  transact(async context => {
    Object.assign(context, await loadInput(route, context));
    return finishRequest(route, context, await route.handler(context));
  });

async function runOutsideTransaction(route, transact, requestContext) {
  const { repeatedResult, ...caller } = await transact(async context => {
    Object.assign(requestContext, await loadInput(route, context));
    const { actor, organization, now, today } = context;
    const result = await findRepeatedResult(route, context);
    return { actor, organization, now, today, repeatedResult: result };
  });
  if (repeatedResult) {
    return repeatedResult;
  }
  const result = await route.handler({
    ...requestContext,
    ...caller,
    transact,
  });
  return transact(context => finishRequest(route, context, result));
}

const mayBeRepeat = (route, error) =>
  route.method !== 'GET' &&
  error instanceof HttpError &&
  [400, 404, 409].includes(error.status);

export async function handleRequest(runtime, route, request, reply) {
  const requestContext = createRequestContext(runtime, request, reply);
  if (route.permission === PUBLIC) {
    const input = parseRouteInput(route, request, requestContext.translate);
    return route.handler({ ...requestContext, ...input });
  }
  const transact = createActorTransactor(route, requestContext);
  try {
    return await (route.transaction
      ? runInTransaction(route, transact)
      : runOutsideTransaction(route, transact, requestContext));
  } catch (error) {
    const repeatedResult =
      mayBeRepeat(route, error) &&
      (await transact(context => findRepeatedResult(route, context)));
    if (repeatedResult) {
      return repeatedResult;
    }
    throw error;
  }
}
