import * as z from 'zod';
import { createPatchSchema, idSchema, narrativeSchema } from './common.js';
import { createRecordQuerySchema, newRecordSchema } from './records.js';

export const newServiceLogSchema = newRecordSchema.extend({
  shiftId: idSchema,
  narrative: narrativeSchema.default(''),
  aiGenerated: z.boolean().optional(),
});

export const serviceLogPatchSchema = createPatchSchema({
  narrative: narrativeSchema,
  aiGenerated: z.literal(true),
});

export const serviceLogQuerySchema = createRecordQuerySchema([
  'draft',
  'submitted',
  'approved',
]).extend({
  evvStatus: z
    .enum(['not_sent', 'queued', 'sent', 'accepted', 'rejected'])
    .optional(),
});

/** What a log must have before it can be submitted. */
export const serviceLogSubmissionSchema = serviceLogPatchSchema.extend({
  narrative: narrativeSchema.regex(/\S/, 'validation.required'),
  aiGenerated: z.boolean().optional(),
});
