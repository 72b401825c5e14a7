import * as z from 'zod';
import { formLimits } from '../forms.js';
import { limits } from '../limits.js';
import { caseNoteTypes } from './caseNotes.js';
import {
  contentLanguageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from './common.js';

const promptTextSchema = z.string().trim().max(limits.promptLength);
const languageSchema = contentLanguageSchema.optional();

export const questionSchema = z.object({ question: promptTextSchema.min(1) });

export const askRequestSchema = questionSchema.extend({
  clientId: idSchema,
  language: languageSchema,
});

export const questionListQuerySchema = pageQuerySchema
  .omit({ q: true })
  .extend({ clientId: idSchema });

const newRecordTypes = [...caseNoteTypes, 'incident', 'form'];

export const promptFormSchema = z.object({
  prompt: promptTextSchema.default(''),
  language: languageSchema,
});

const createPresenceCheck = (field, isNeeded) =>
  z.refine(request => !isNeeded(request) || Boolean(request[field]), {
    path: [field],
    message: 'validation.required',
    // Also runs when another field is invalid, so that all errors show at once.
    when: () => true,
  });

export const composeFormSchema = promptFormSchema
  .extend({
    client: z.object({ id: idSchema }),
    type: z.enum(newRecordTypes),
    templateId: idSchema.nullish(),
    prompt: promptTextSchema.min(1),
  })
  .check(createPresenceCheck('templateId', ({ type }) => type === 'form'));

/**
 * `id` names the draft to update, or else the one to create. A service log must
 * exist, and needs no prompt, since its shift has the facts. With no `templateId`,
 * a form's template is the one that the prompt names.
 */
export const draftRequestSchema = promptFormSchema
  .extend({
    id: idSchema.optional(),
    clientId: idSchema,
    templateId: idSchema.nullish(),
    type: z.enum([...newRecordTypes, 'service_log']).default('case_note'),
  })
  .check(
    createPresenceCheck('prompt', ({ type }) => type !== 'service_log'),
    createPresenceCheck('id', ({ type }) => type === 'service_log'),
  );

export const generationQuerySchema = z.object({ recordId: idSchema });

export const summaryRequestSchema = z.object({
  clientId: idSchema,
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export const translationRequestSchema = z.object({
  recordType: z.enum(['caseNote', 'incident', 'serviceLog']),
  recordId: idSchema,
  language: contentLanguageSchema,
});

const MAX_WORDING_LENGTH = formLimits.wordingLength + limits.nameLength;

/** `texts` are a template's name and its labels. */
export const wordingTranslationRequestSchema = z.object({
  texts: z
    .array(z.string())
    .max(formLimits.fieldCount + 1)
    .refine(texts => texts.join('').length <= MAX_WORDING_LENGTH, {
      message: 'validation.tooLong',
      params: { limit: MAX_WORDING_LENGTH },
    }),
  language: contentLanguageSchema,
});
