import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { addDays, countDays, toLocalDate } from '../../../rules/time.js';
import { signerInputFields } from '../../../rules/workflows.js';
import { ConflictError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { insertForm } from '../forms/forms.js';
import { findSigners, replaceSigners } from './signers.js';

/** Locks a form that the caller may send: one that isn't voided, of a current client. */
export async function lockSendableForm({ store }, formId) {
  const form = await store.forms.getForUpdate(formId);
  await store.clients.get(form.clientId, { fields: [] });
  if (form.voidedAt) {
    throw new ConflictError('form_voided');
  }
  return form;
}

export async function insertWorkflow(context, { signers = [], ...values }) {
  const { clientId } = await lockSendableForm(context, values.formInstanceId);
  const workflow = await context.store.workflows.insert({
    ...values,
    clientId,
    authorId: context.actor.id,
  });
  await replaceSigners(context, workflow.id, signers);
  return workflow;
}

async function readSignerInputs(context, workflowId) {
  const signers = await findSigners(context, workflowId, signerInputFields);
  return signers.map(signer => pick(signer, signerInputFields));
}

/** A draft takes any change. After that only the name does, until it is voided. */
export async function updateWorkflow(context) {
  const { store, record: workflow, body } = context;
  if (workflow.voidedAt) {
    throw new ConflictError('workflow_voided');
  }
  if (workflow.status !== 'draft' && !isEmpty(omit(body, 'name', 'base'))) {
    throw new ConflictError('not_draft');
  }
  const { signers, ...changes } = extractChanges(
    { ...workflow, signers: await readSignerInputs(context, workflow.id) },
    body,
  );
  const form =
    changes.formInstanceId &&
    (await lockSendableForm(context, changes.formInstanceId));
  const isForOtherClient = form && form.clientId !== workflow.clientId;
  if (signers) {
    await replaceSigners(context, workflow.id, signers);
  }
  return store.workflows.update(workflow.id, {
    ...changes,
    // One client's form can't renew another's consent.
    ...(isForOtherClient && { clientId: form.clientId, renewsId: null }),
  });
}

/** Returns what staff typed into `form`, for the fields that `template` still has. */
function getRenewedValues(form, template) {
  const typesByKey = new Map(form.fields.map(({ key, type }) => [key, type]));
  const keptFields = template.fields.filter(
    ({ key, type, prefill }) =>
      !prefill && type !== 'signature' && typesByKey.get(key) === type,
  );
  return pick(
    form.values,
    keptFields.map(field => field.key),
  );
}

/** Gives the renewal, from today, the term that `workflow` had from its sending. */
function getRenewedExpiry({ organization, today }, { submittedAt, expiresOn }) {
  const sentOn = toLocalDate(submittedAt, organization.timezone);
  return addDays(today, countDays(sentOn, expiresOn));
}

/** Drafts a new form and workflow from a completed one, in today's wording. */
export async function renewWorkflow(context) {
  const { store, record: workflow } = context;
  if (workflow.status !== 'completed') {
    throw new ConflictError('wrong_status');
  }
  const existingRenewal = await store.workflows.find({
    renewsId: workflow.id,
    voidedAt: null,
  });
  if (existingRenewal) {
    return existingRenewal;
  }
  const signedForm = await store.forms.get(workflow.formInstanceId);
  const template = await store.formTemplates.get(signedForm.templateId);
  const form = await insertForm(context, {
    clientId: workflow.clientId,
    templateId: template.id,
    values: getRenewedValues(signedForm, template),
  });
  const signers = await findSigners(context, workflow.id);
  return insertWorkflow(context, {
    ...pick(workflow, 'name', 'inOrder'),
    formInstanceId: form.id,
    renewsId: workflow.id,
    expiresOn: workflow.expiresOn && getRenewedExpiry(context, workflow),
    signers: signers
      .filter(signer => signer.userActive !== false)
      .map(signer => pick(signer, signerInputFields)),
  });
}
