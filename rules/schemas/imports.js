import * as z from 'zod';
import { shortTextSchema } from './common.js';

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  sheet: shortTextSchema.optional(),
  /** The field of each column in order, joined by commas. Empty skips one. */
  columns: z
    .string()
    .max(4000)
    .transform(text => text.split(','))
    .optional(),
});

export const staffImportQuerySchema = importQuerySchema.extend({
  invite: z.stringbool().default(false),
});
