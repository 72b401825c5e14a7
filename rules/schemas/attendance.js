import * as z from 'zod';
import {
  createDateRangeSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from './common.js';
import { personFilterShape } from './schedule.js';
import { createTimeCheck } from './shiftReview.js';
import { clockOutSchema, fixSchema } from './shifts.js';

export const attendanceQuerySchema = createDateRangeSchema({
  by: z.enum(['client', 'staff']).default('client'),
  ...personFilterShape,
});

const rosterShape = { assignmentId: idSchema, occurrenceStart: instantSchema };

export const absenceSchema = z.object({
  ...rosterShape,
  clientId: idSchema,
  absent: z.boolean(),
  offline: z.boolean().default(false),
});

export const departureSchema = clockOutSchema.extend({
  ...rosterShape,
  shiftId: idSchema,
});

const staffTimeShape = {
  clockInAt: instantSchema,
  clockOutAt: instantSchema.nullish(),
};

/** `manual` is set if the times were typed. */
export const staffTimeSchema = z.object({
  ...rosterShape,
  ...staffTimeShape,
  clockInFix: fixSchema.nullish(),
  clockOutFix: fixSchema.nullish(),
  manual: z.boolean().default(false),
  offline: z.boolean().default(false),
});

export const createStaffTimeFormSchema = getNow =>
  z.object(staffTimeShape).superRefine(createTimeCheck({}, getNow));

export const staffTimeCorrectionSchema = z.object({
  staffTimeId: idSchema,
  clockInAt: instantSchema,
  clockOutAt: instantSchema,
  reason: reasonSchema,
});
