import * as z from 'zod';
import {
  createPatchSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from './common.js';

const caseloadShape = {
  role: z.enum(['primary', 'support']).optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.nullish(),
};

export const newCaseloadSchema = z.object({
  id: idSchema.optional(),
  staffId: idSchema,
  clientId: idSchema,
  ...caseloadShape,
});

export const caseloadPatchSchema = createPatchSchema(caseloadShape);

export const caseloadQuerySchema = pageQuerySchema.extend({
  staffId: idSchema.optional(),
  clientId: idSchema.optional(),
});
