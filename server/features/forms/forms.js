import * as z from 'zod';
import { fillPermissions, listWordingLanguages } from '../../../rules/forms.js';
import { hasPermission } from '../../../rules/permissions.js';
import { createStaffValuesSchema } from '../../../rules/schemas/forms.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { parseInput } from '../../http/requestInput.js';
import { applyTransition } from '../review/transitions.js';
import { mergeEntries } from './mergeEntries.js';
import { getPrefilledValues } from './prefill.js';
import { encodePngUrl, normalizeSignature } from './signatureImage.js';
import { readSendableWording, toWordingRow } from './templates.js';

/** Adds the `languages` that a signer could read it in. Listeners set `signatures` and `signatureStatus`. */
export async function presentForm(context, record) {
  const wording = await readSendableWording(context, record);
  const form = {
    ...record,
    languages: listWordingLanguages(wording),
    signatures: [],
    signatureStatus: null,
  };
  if (form.status === 'completed') {
    await context.emitEvent('form.presenting', { form });
  }
  return form;
}

export const formType = {
  name: 'form',
  table: 'forms',
  path: '/forms',
  transitions: { complete: { from: ['draft'], to: 'completed' } },
  authorPermission: 'work-record',
  reviewPermission: 'form-manage',
  present: presentForm,
};

function parseValues({ translate }, { fields, values }, options) {
  const schema = z.object({ values: createStaffValuesSchema(fields, options) });
  return parseInput(schema, { values }, translate).values;
}

/** Drops the keys that staff can't fill, and checks each signature for ink. */
async function parseDraftValues(context, fields, values = {}) {
  const parsedValues = parseValues(
    context,
    { fields, values },
    { isDraft: true },
  );
  for (const { key, type } of fields) {
    if (type === 'signature' && parsedValues[key]) {
      parsedValues[key] = encodePngUrl(
        await normalizeSignature(parsedValues[key], `values.${key}`),
      );
    }
  }
  return parsedValues;
}

function requireFillPermission({ actor }) {
  if (!hasPermission(actor, fillPermissions)) {
    throw new ForbiddenError();
  }
}

/** Authorizes and stores the caller's draft, prefilled from the client's record. */
export async function insertForm(
  context,
  { id, clientId, templateId, values, aiGenerated },
) {
  const { store, actor } = context;
  requireFillPermission(context);
  const client = await store.clients.get(clientId);
  // The lock keeps the template from being deleted before the commit.
  const template = await store.formTemplates.getForUpdate(templateId);
  if (!template.active) {
    throw new ConflictError('template_retired');
  }
  return store.forms.insert({
    id,
    clientId,
    templateId,
    aiGenerated,
    authorId: actor.id,
    ...toWordingRow(template),
    values: {
      ...getPrefilledValues(template.fields, client),
      ...(await parseDraftValues(context, template.fields, values)),
    },
  });
}

/** Throws unless `form` is a draft that the caller may edit. */
export function requireEditableForm(context, form) {
  requireFillPermission(context);
  if (form.status !== 'draft') {
    throw new ConflictError('not_draft');
  }
  if (form.authorId !== context.actor.id) {
    throw new ForbiddenError();
  }
}

/** Lays `values` over those of the locked draft `form`. */
export async function updateForm(context, form, { values, base, aiGenerated }) {
  requireEditableForm(context, form);
  const changes = {
    values: await parseDraftValues(context, form.fields, values),
    base,
  };
  return context.store.forms.update(form.id, {
    aiGenerated,
    values: mergeEntries(form, changes, 'values'),
  });
}

/** Throws a 400 that names each required staff field without a value. */
export function completeForm(context, form) {
  requireEditableForm(context, form);
  parseValues(context, form, { isDraft: false });
  return applyTransition(context, formType, form, {
    action: 'complete',
    changes: { submittedAt: context.now },
  });
}
