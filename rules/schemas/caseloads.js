import * as z from 'zod';
import { limits } from '../limits.js';
import {
  createPatchSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
} from './common.js';

export const caseloadRoles = ['primary', 'support'];

const caseloadShape = {
  role: z.enum(caseloadRoles).optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.nullish(),
};

export const newCaseloadSchema = z.object({
  id: idSchema.optional(),
  staffId: idSchema,
  clientId: idSchema,
  ...caseloadShape,
});

export const caseloadAssignmentSchema = z.object({
  staffId: idSchema,
  clientIds: z.array(idSchema).min(1).max(limits.maxPageSize),
  ...caseloadShape,
});

export const caseloadTransferSchema = z.object({
  fromStaffId: idSchema,
  toStaffId: idSchema,
  startDate: dateSchema.optional(),
});

export const caseloadPatchSchema = createPatchSchema(caseloadShape);

export const caseloadQuerySchema = pageQuerySchema.extend({
  staffId: idSchema.optional(),
  clientId: idSchema.optional(),
  ended: z.stringbool().optional(),
});
