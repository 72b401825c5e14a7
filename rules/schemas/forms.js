import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';
import {
  acceptsStaffValue,
  fieldTypes,
  fillers,
  formLimits,
  getDefaultFiller,
  isSignerField,
  prefillSources,
} from '../forms.js';
import {
  contentLanguageSchema,
  createPatchSchema,
  dateSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  shortTextSchema,
} from './common.js';

/** Builds a check on the summed length of the strings in `listTexts(value)`. */
const limitTotalLength = (limit, listTexts) =>
  z.refine(
    value => sumBy(listTexts(value), text => text?.length ?? 0) <= limit,
    {
      message: 'formTerms.tooLongInAll',
      params: { limit },
    },
  );

// A key indexes plain objects, so it must not name an inherited property.
const fieldKeySchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine(key => !(key in Object.prototype));

const wordingSchema = z.string().trim().max(formLimits.wordingLength);

function resolveFieldDefaults(field) {
  if (field.type === 'paragraph') {
    return { ...field, required: false, filledBy: 'staff' };
  }
  return { ...field, filledBy: field.filledBy ?? getDefaultFiller(field.type) };
}

export const fieldSchema = z
  .object({
    key: fieldKeySchema,
    label: wordingSchema.min(1),
    type: z.enum(fieldTypes),
    required: z.boolean().default(false),
    filledBy: z.enum(fillers).optional(),
    multiline: z.boolean().default(false),
    prefill: z
      .enum(Object.values(prefillSources).flat())
      .nullable()
      .default(null),
  })
  .refine(
    ({ type, prefill }) => !prefill || prefillSources[type]?.includes(prefill),
    {
      path: ['prefill'],
    },
  )
  .transform(resolveFieldDefaults);

const fieldListSchema = z
  .array(fieldSchema)
  .min(1, 'formTerms.needsField')
  .max(formLimits.fieldCount)
  .refine(
    fields => uniqBy(fields, 'key').length === fields.length,
    'formTerms.duplicateKey',
  )
  .refine(
    fields =>
      fields.filter(field => field.type === 'signature').length <=
      formLimits.signatureFieldCount,
    {
      message: 'formTerms.tooManySignatures',
      params: { limit: formLimits.signatureFieldCount },
    },
  )
  .check(
    limitTotalLength(formLimits.wordingLength, fields =>
      fields.map(field => field.label),
    ),
  );

export const translationSchema = z.object({
  name: shortTextSchema.default(''),
  labels: z
    .record(fieldKeySchema, wordingSchema)
    .check(limitTotalLength(formLimits.wordingLength, Object.values)),
  accepted: z.boolean().default(false),
});

/** Builds the schema that a translation of `fields` must match to be accepted. */
export const createCompleteTranslationSchema = fields =>
  z.object({
    name: nameSchema,
    labels: z.object(
      Object.fromEntries(fields.map(({ key }) => [key, wordingSchema.min(1)])),
    ),
  });

const templateShape = {
  name: nameSchema,
  language: contentLanguageSchema.optional(),
  fields: fieldListSchema,
  /** An update replaces only the languages that it names. Null removes one. */
  translations: z
    .partialRecord(contentLanguageSchema, translationSchema.nullable())
    .optional(),
  active: z.boolean().optional(),
};

export const newTemplateSchema = z.object({
  id: idSchema.optional(),
  ...templateShape,
});

export const templatePatchSchema = createPatchSchema(templateShape);

export const templateQuerySchema = pageQuerySchema.extend({
  active: z.stringbool().optional(),
});

// The base64 text must start with the PNG file signature.
export const signatureImageSchema = z
  .string()
  .max(formLimits.signatureImageLength)
  .regex(/^data:image\/png;base64,iVBORw0KGg[A-Za-z0-9+/]+={0,2}$/);

const textAnswerSchema = z.string().max(formLimits.answerLength);

const answerSchemas = {
  text: textAnswerSchema,
  date: dateSchema,
  checkbox: z.boolean(),
  signature: signatureImageSchema,
};

const requiredAnswerSchemas = {
  ...answerSchemas,
  text: textAnswerSchema.regex(/\S/, 'validation.required'),
  checkbox: z.literal(true, 'validation.required'),
};

/** Builds the schema of the `values` of `fields`, none of which is a paragraph. */
export const createValuesSchema = fields =>
  z
    .object(
      Object.fromEntries(
        fields.map(({ key, type, required }) => [
          key,
          required
            ? requiredAnswerSchemas[type]
            : answerSchemas[type].nullish(),
        ]),
      ),
    )
    .check(
      limitTotalLength(formLimits.totalAnswerLength, values =>
        fields
          .filter(field => field.type === 'text')
          .map(field => values[field.key]),
      ),
    );

/** Builds the schema of what staff fill in. A draft may lack required values. */
export const createStaffValuesSchema = (fields, { isDraft }) =>
  createValuesSchema(
    fields.filter(acceptsStaffValue).map(field => ({
      ...field,
      required: field.required && !isDraft && !isSignerField(field),
    })),
  );

/** `createValuesSchema` checks the entries once the form's fields are known. */
export const uncheckedValuesSchema = z.record(z.string(), z.unknown());

const formStatusSchema = z.enum(['draft', 'completed']);

const formShape = {
  /** An update replaces only the keys that it names. */
  values: uncheckedValuesSchema.optional(),
  status: formStatusSchema.optional(),
};

export const newFormSchema = z.object({
  id: idSchema.optional(),
  templateId: idSchema,
  clientId: idSchema,
  ...formShape,
});

export const formPatchSchema = createPatchSchema(formShape);

export const formQuerySchema = pageQuerySchema.extend({
  clientId: idSchema.optional(),
  templateId: idSchema.optional(),
  status: formStatusSchema.optional(),
  voided: z.stringbool().optional(),
  /** Sent for signature, and pending, declined or voided. */
  unsigned: z.stringbool().optional(),
});
