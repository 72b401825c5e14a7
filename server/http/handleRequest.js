// The one path of every request: token, transaction, live permissions, scoped
// store, `:id` record, validation, handler, audit entry and receipt.
import { hasPermission, PUBLIC } from '../../rules/permissions.js';
import { recordAudit } from '../features/audit/recordAudit.js';
import { ForbiddenError, HttpError } from './errors.js';
import { findRepeatedResult, saveReceipt } from './receipts.js';
import {
  parseRouteInput,
  readClockSkewMs,
  readIdempotencyKey,
} from './requestInput.js';

function createRequestContext(runtime, request, reply) {
  const auditNotes = {};
  return {
    runtime,
    parts: runtime.parts,
    request,
    reply,
    params: request.params,
    idempotencyKey: readIdempotencyKey(request),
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
  const transact = route.isReadOnly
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

function buildAuditEntry(route, context, result) {
  const { recordId, clientId, ...details } = context.auditNotes;
  return {
    staffId: context.actor.id,
    action: route.audit,
    recordId: recordId ?? result?.id ?? context.record?.id,
    clientId:
      clientId ??
      getClientId(route.idTable, context.record) ??
      getClientId(route.table, result),
    fields: Object.keys(context.body ?? {}).filter(name => name !== 'base'),
    details,
  };
}

async function finishRequest(route, context, result) {
  const responseBody = await route.present(context, result);
  if (route.audit) {
    const auditEntry = buildAuditEntry(route, context, result);
    context.awaitAtCommit(recordAudit(context, auditEntry));
  }
  context.awaitAtCommit(saveReceipt(route, context, result?.id));
  return responseBody;
}

async function runHandler(route, context) {
  Object.assign(context, await loadInput(route, context));
  return route.handler(context);
}

/** The audit entry is committed before the reply, with those of concurrent reads. */
async function runRead(route, transact, { auditRead }) {
  const { orgId, auditEntry, responseBody } = await transact(async context => {
    const result = await runHandler(route, context);
    return {
      orgId: context.organization.id,
      auditEntry: route.audit && buildAuditEntry(route, context, result),
      responseBody: await route.present(context, result),
    };
  });
  if (auditEntry) {
    await auditRead(orgId, auditEntry);
  }
  return responseBody;
}

const runInTransaction = (route, transact) =>
  transact(async context =>
    finishRequest(route, context, await runHandler(route, context)),
  );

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
  let isFinished = false;
  function transactAndFinish(work) {
    isFinished = true;
    return transact(async context =>
      finishRequest(route, context, await work(context)),
    );
  }
  const result = await route.handler({
    ...requestContext,
    ...caller,
    transact,
    transactAndFinish,
  });
  return isFinished ? result : transactAndFinish(() => result);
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
  if (route.isReadOnly) {
    return runRead(route, transact, runtime);
  }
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
