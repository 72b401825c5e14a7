import maxBy from 'lodash/maxBy.js';
import pickBy from 'lodash/pickBy.js';
import truncate from 'lodash/truncate.js';
import * as z from 'zod';
import { acceptsStaffValue } from '../../../../rules/forms.js';
import { createStaffValuesSchema } from '../../../../rules/schemas/forms.js';
import { toSearchText } from '../../../../rules/searchText.js';
import { FieldError } from '../../../http/errors.js';
import {
  formType,
  insertForm,
  requireEditableForm,
  updateForm,
} from '../../forms/forms.js';
import { getPrefilledValues } from '../../forms/prefill.js';
import { processInBatches } from '../model/batches.js';
import { describeDateToCheck } from './describeDateToCheck.js';

const FIELD_BATCH_BYTES = 2500;
const MAX_LABEL_LENGTH = 400;
// Shorter answers are names and numbers, which are in no language.
const MIN_PROSE_LENGTH = 40;

/** Of the templates whose name stands in `prompt`, the longest name wins. */
async function findNamedTemplateId(store, prompt) {
  const templates = await store.formTemplates.findAll({
    where: { active: true },
    fields: ['name', 'translations'],
  });
  const names = templates.flatMap(template =>
    [template, ...Object.values(template.translations)].map(({ name }) => ({
      templateId: template.id,
      text: toSearchText(name),
    })),
  );
  const promptText = toSearchText(prompt);
  const match = maxBy(
    names.filter(({ text }) => text && promptText.includes(text)),
    'text.length',
  );
  if (!match) {
    throw new FieldError('templateId', 'template_not_named');
  }
  return match.templateId;
}

/** What the client's record prefills, and any signature, isn't the model's to write. */
async function loadInput({ store }, { request, client, draft }) {
  const templateId =
    draft?.templateId ??
    request.templateId ??
    (await findNamedTemplateId(store, request.prompt));
  const { fields } = draft ?? (await store.formTemplates.get(templateId));
  const prefilledValues = getPrefilledValues(fields, client);
  const isFillable = field =>
    acceptsStaffValue(field) &&
    field.type !== 'signature' &&
    !prefilledValues[field.key];
  return { templateId, fields: fields.filter(isFillable) };
}

async function fillFields(runTask, fields, today) {
  const valuesSchema = createStaffValuesSchema(fields, { isDraft: true });
  const shape = fields.map(({ key, type }) => [
    key,
    (type === 'checkbox' ? z.boolean() : z.string().trim()).nullable(),
  ]);
  const reply = await runTask({
    name: 'form',
    instructions: `Fill in the form's fields from the staff member's prompt. A field that the prompt doesn't answer must be null. A date is YYYY-MM-DD. Today is ${today}.`,
    data: {
      fields: fields.map(({ key, type, text }) => ({ key, type, label: text })),
    },
    schema: z
      .object(Object.fromEntries(shape))
      .refine(values => valuesSchema.safeParse(pickBy(values)).success),
    getProse: values =>
      Object.values(values)
        .filter(value => value?.length >= MIN_PROSE_LENGTH)
        .join('\n'),
  });
  return pickBy(reply);
}

const listAnswers = ({ today }, { fields, values }) =>
  fields
    .filter(({ key, type }) => values[key] && ['text', 'date'].includes(type))
    .map(({ key, type }) =>
      type === 'date' ? describeDateToCheck(values[key], today) : values[key],
    );

async function writeDraft(runTask, { templateId, fields, today }) {
  const pieces = fields.map(field => ({
    ...field,
    text: truncate(field.label, { length: MAX_LABEL_LENGTH }),
  }));
  const batches = await processInBatches(pieces, FIELD_BATCH_BYTES, batch =>
    fillFields(runTask, batch, today),
  );
  const values = Object.assign({}, ...batches);
  const answers = listAnswers({ today }, { fields, values });
  return { values: { templateId, values }, prose: '', answers };
}

export const formComposer = {
  recordType: formType,
  insertDraft: insertForm,
  requireEditable: requireEditableForm,
  updateDraft: updateForm,
  loadInput,
  writeDraft,
  listKeptValues: listAnswers,
};
