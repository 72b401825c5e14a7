// A composer drafts one type of record. It has:
// - `recordType`, as in `review/`, and optionally the fixed fields `draftFilter`.
// - `insertDraft(context, values)`, unless the record must already exist, and
//   `requireEditable` and `updateDraft` if those of `review/` don't apply.
// - `loadInput(context, { request, client, draft })`, which may return `facts`
//   for the model, and whatever else `writeDraft` needs.
// - `writeDraft(runTask, input)`, which returns the record's `values`, and the
//   `prose` and short `answers` in which to look for unsupported details.
// - `listKeptValues(context, record)`, if fields that a prompt skips stay as they are.
import { hasPermission } from '../../../../rules/permissions.js';
import { ForbiddenError, NotFoundError } from '../../../http/errors.js';
import { requireEditableDraft, updateDraft } from '../../review/transitions.js';
import {
  collectText,
  findUnsupportedDetails,
} from '../details/findUnsupportedDetails.js';
import { requireModel } from '../model/createModelRoute.js';
import { getFirstName } from '../model/identifierMask.js';
import { formComposer } from './formComposer.js';
import { incidentComposer } from './incidentComposer.js';
import { caseNoteComposer, progressSummaryComposer } from './noteComposers.js';
import { serviceLogComposer } from './serviceLogComposer.js';

const MAX_DRAFT_TOKENS = 1800;

const composersByType = {
  case_note: caseNoteComposer,
  progress_summary: progressSummaryComposer,
  incident: incidentComposer,
  service_log: serviceLogComposer,
  form: formComposer,
};

function getComposer(type) {
  const { recordType } = composersByType[type];
  return {
    requireEditable: (context, draft) =>
      requireEditableDraft(context, recordType, draft),
    updateDraft: (context, draft, changes) =>
      updateDraft(context, recordType, draft, changes),
    ...composersByType[type],
  };
}

/** Returns the locked draft that `id` names, or null if one is to be created. */
async function findDraft(context, composer, { id, clientId }) {
  const { authorPermission, reviewPermission, table } = composer.recordType;
  if (!hasPermission(context.actor, [authorPermission, reviewPermission])) {
    throw new ForbiddenError();
  }
  const where = { id, clientId, ...composer.draftFilter };
  const draft = id
    ? await context.store[table].find(where, { forUpdate: true })
    : null;
  if (draft) {
    composer.requireEditable(context, draft);
  } else if (!composer.insertDraft) {
    throw new NotFoundError();
  }
  return draft;
}

async function loadInput(context, composer, request) {
  const client = await context.store.clients.get(request.clientId);
  const draft = await findDraft(context, composer, request);
  return {
    client,
    ...(await composer.loadInput?.(context, { request, client, draft })),
  };
}

async function saveRecord(context, composer, request, values) {
  const { id, clientId } = request;
  const draft = await findDraft(context, composer, request);
  const changes = { ...values, aiGenerated: true };
  return draft
    ? composer.updateDraft(context, draft, changes)
    : composer.insertDraft(context, {
        id,
        clientId,
        ...composer.draftFilter,
        ...changes,
      });
}

/** An earlier warning stays for as long as its detail stands in `keptText`. */
async function saveGeneration(
  { orgStore, actor },
  request,
  { recordId, details, keptText },
) {
  const { clientId, prompt, language } = request;
  const previous = await orgStore.aiGenerations.find({ recordId });
  const keptDetails = (previous?.unsupportedDetails ?? []).filter(
    detail => keptText.includes(detail) && !prompt.includes(detail),
  );
  await orgStore.aiGenerations.removeWhere({ recordId });
  return orgStore.aiGenerations.insert({
    recordId,
    staffId: actor.id,
    clientId,
    prompt,
    language,
    unsupportedDetails: [...new Set([...details, ...keptDetails])],
  });
}

export async function generateDraft(context) {
  const { transact, signal, openModel, actor, organization, today } = context;
  const request = { language: actor.language, ...context.body };
  const { language, prompt } = request;
  const composer = getComposer(request.type);
  const { client, facts, ...input } = await transact(each =>
    loadInput(each, composer, request),
  );
  requireModel(context);

  const data = { clientFirstName: getFirstName(client), ...facts, prompt };
  const runTask = openModel(client);
  const { values, prose, answers } = await composer.writeDraft(
    task =>
      runTask({
        ...task,
        data: { ...task.data, ...data },
        language,
        maxTokens: MAX_DRAFT_TOKENS,
      }),
    { ...input, organization, language, today },
  );
  const details = findUnsupportedDetails(prose, data, answers);
  signal.throwIfAborted();
  context.annotateAudit({ clientId: client.id, type: request.type });
  return context.transactAndFinish(async each => {
    const record = await saveRecord(each, composer, request, values);
    const { unsupportedDetails } = await saveGeneration(each, request, {
      recordId: record.id,
      details,
      keptText: collectText(composer.listKeptValues?.(each, record)),
    });
    return {
      ...(await composer.recordType.present(each, record)),
      unsupportedDetails,
    };
  });
}
