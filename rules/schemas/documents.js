import * as z from 'zod';
import {
  createPatchSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from './common.js';

/** The text fields of an upload. `fileName` replaces the file part's own name. */
export const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  fileName: z.string().optional(),
  restricted: z.stringbool().default(false),
});

export const documentPatchSchema = createPatchSchema({
  fileName: nameSchema,
  documentDate: dateSchema,
  restricted: z.boolean(),
  replaced: z.boolean(),
});

export const documentQuerySchema = z.object({
  includeText: z.stringbool().default(true),
});
