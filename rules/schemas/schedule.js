import * as z from 'zod';
import {
  createDateRangeSchema,
  idSchema,
  instantSchema,
  remarkSchema,
} from './common.js';
import { serviceCodeSchema } from './organization.js';

export const newAssignmentSchema = z
  .object({
    id: idSchema.optional(),
    staffId: idSchema,
    clientIds: z.array(idSchema).min(1).max(100),
    serviceCode: serviceCodeSchema,
    start: instantSchema,
    end: instantSchema,
    note: remarkSchema.optional(),
  })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    message: 'validation.endBeforeStart',
  });

export const scheduleQuerySchema = createDateRangeSchema();
