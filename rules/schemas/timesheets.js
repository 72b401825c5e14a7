import * as z from 'zod';
import { MINUTES_PER_DAY } from '../time.js';
import {
  createDateRangeSchema,
  createPatchSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  remarkSchema,
} from './common.js';
import { serviceCodeSchema } from './organization.js';

/** `missed_payroll` selects the approved weeks that their period's file lacked. */
export const timesheetStatuses = [
  'submitted',
  'open',
  'rejected',
  'approved',
  'missed_payroll',
];

const entryShape = {
  date: dateSchema,
  minutes: z.number().int().min(1).max(MINUTES_PER_DAY),
  serviceCode: serviceCodeSchema,
  note: remarkSchema.optional(),
};

export const newTimesheetEntrySchema = z.object({
  id: idSchema.optional(),
  ...entryShape,
});

export const timesheetEntryPatchSchema = createPatchSchema(entryShape);

export const timesheetEntryQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export const timesheetWeekQuerySchema = z.object({
  date: dateSchema.optional(),
});

export const timesheetQuerySchema = pageQuerySchema.extend({
  staffId: idSchema.optional(),
  status: z.enum(timesheetStatuses).optional(),
});

export const payrollPeriodSchema = createDateRangeSchema();
