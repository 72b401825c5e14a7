// A composer drafts one type of record. It has:
// - `recordType`, as in `review/`, and optionally the fixed fields `draftFilter`.
// - `insertDraft(context, values)`, unless the record must already exist.
// - `loadFacts(context, request, draft)`, for what the model gets beside the prompt.
// - `createTask({ facts, today })`: the model's task, without data and language.
// - `readReply(reply, options)`: the record's `values`, and the `checkedText` in
//   which to look for unsupported details, by default the whole reply.
import { hasPermission } from '../../../../rules/permissions.js';
import { ForbiddenError, NotFoundError } from '../../../http/errors.js';
import { requireEditableDraft, updateDraft } from '../../review/transitions.js';
import {
  collectText,
  findUnsupportedDetails,
} from '../details/findUnsupportedDetails.js';
import { requireModel } from '../model/createModelRoute.js';
import { getFirstName } from '../model/identifierMask.js';
import { incidentComposer } from './incidentComposer.js';
import { caseNoteComposer, progressSummaryComposer } from './noteComposers.js';
import { serviceLogComposer } from './serviceLogComposer.js';

const MAX_DRAFT_TOKENS = 1800;

const composers = {
  case_note: caseNoteComposer,
  progress_summary: progressSummaryComposer,
  incident: incidentComposer,
  service_log: serviceLogComposer,
};

/** Returns the locked draft that `request.id` names, or null if one is to be created. */
async function findDraft(
  context,
  { recordType, draftFilter, insertDraft },
  { id, clientId },
) {
  const { authorPermission, reviewPermission, table } = recordType;
  if (!hasPermission(context.actor, [authorPermission, reviewPermission])) {
    throw new ForbiddenError();
  }
  const draft = id
    ? await context.store[table].find(
        { id, clientId, ...draftFilter },
        { forUpdate: true },
      )
    : null;
  if (draft) {
    requireEditableDraft(context, recordType, draft);
  } else if (!insertDraft) {
    throw new NotFoundError();
  }
  return draft;
}

async function loadInput(context, composer, request) {
  const client = await context.store.clients.get(request.clientId);
  const draft = await findDraft(context, composer, request);
  return { client, facts: await composer.loadFacts?.(context, request, draft) };
}

async function saveDraft(
  context,
  composer,
  request,
  { values, unsupportedDetails },
) {
  const { orgStore, actor } = context;
  const { id, clientId, prompt, language } = request;
  const draft = await findDraft(context, composer, request);
  const changes = { ...values, aiGenerated: true };
  const record = await (draft
    ? updateDraft(context, composer.recordType, draft, changes)
    : composer.insertDraft(context, {
        id,
        clientId,
        ...composer.draftFilter,
        ...changes,
      }));
  await orgStore.aiGenerations.removeWhere({ recordId: record.id });
  await orgStore.aiGenerations.insert({
    recordId: record.id,
    staffId: actor.id,
    clientId,
    prompt,
    language,
    unsupportedDetails,
  });
  return {
    ...(await composer.recordType.present(context, record)),
    unsupportedDetails,
  };
}

export async function generateDraft(context) {
  const { transact, signal, openModel, actor, organization, today, body } =
    context;
  const request = { language: actor.language, ...body };
  const { language, prompt } = request;
  const composer = composers[request.type];
  const { client, facts } = await transact(each =>
    loadInput(each, composer, request),
  );
  requireModel(context);

  const data = { clientFirstName: getFirstName(client), ...facts, prompt };
  const reply = await openModel(client)({
    ...composer.createTask({ facts, today }),
    data,
    language,
    maxTokens: MAX_DRAFT_TOKENS,
  });
  const { values, checkedText = collectText(reply) } = composer.readReply(
    reply,
    { organization, language, facts, today },
  );
  const unsupportedDetails = findUnsupportedDetails(checkedText, data);
  signal.throwIfAborted();
  context.annotateAudit({ clientId: client.id, type: request.type });
  return transact(each =>
    saveDraft(each, composer, request, { values, unsupportedDetails }),
  );
}
