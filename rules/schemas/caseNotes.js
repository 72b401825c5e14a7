import * as z from 'zod';
import {
  contentLanguageSchema,
  createPatchSchema,
  dateSchema,
  idSchema,
  narrativeSchema,
} from './common.js';
import { createRecordQuerySchema, newRecordSchema } from './records.js';

export const caseNoteTypes = ['case_note', 'progress_summary'];
export const caseNoteStatuses = ['draft', 'submitted', 'approved'];

/** A draft may lack any of these. */
export const caseNoteDraftSchema = z
  .object({
    type: z.enum(caseNoteTypes),
    serviceDate: dateSchema,
    language: contentLanguageSchema,
    body: narrativeSchema,
  })
  .partial();

export const newCaseNoteSchema = newRecordSchema.extend({
  ...caseNoteDraftSchema.shape,
  clientId: idSchema,
  aiGenerated: z.boolean().optional(),
});

/** The type is fixed, since it decides who may read a generated note. */
export const caseNotePatchSchema = createPatchSchema(
  caseNoteDraftSchema.omit({ type: true }).shape,
);

export const caseNoteQuerySchema = createRecordQuerySchema(
  caseNoteStatuses,
).extend({ type: z.enum(caseNoteTypes).optional() });

/** What a note must have before it can be submitted. */
export const caseNoteSubmissionSchema = caseNoteDraftSchema.extend({
  body: narrativeSchema.regex(/\S/, 'validation.required'),
});

/** Adds to `schema` that `serviceDate` isn't after `latestDate`. */
export const refuseFutureDate = (schema, latestDate) =>
  schema.refine(
    ({ serviceDate }) => !serviceDate || serviceDate <= latestDate,
    {
      path: ['serviceDate'],
      message: 'terms.timeProblems.date_in_future',
    },
  );
