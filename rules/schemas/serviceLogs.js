import * as z from 'zod';
import { createPatchSchema, idSchema, narrativeSchema } from './common.js';
import { createRecordQuerySchema } from './records.js';

export const newServiceLogSchema = z.object({
  id: idSchema.optional(),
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
