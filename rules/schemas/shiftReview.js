import * as z from 'zod';
import { findTimeProblem, hasUnconfirmedEnd } from '../shiftCorrections.js';
import { exceptionKinds } from '../shiftReview.js';
import { countMinutes } from '../time.js';
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  reasonSchema,
} from './common.js';
import { serviceCodeSchema } from './organization.js';
import { clientIdsSchema } from './schedule.js';

export const confirmationSchema = z.object({
  reasonCode: z.string().trim().min(1).max(20).nullish(),
});

/** With `confirm`, a reviewer's correction takes effect at once. */
export const newCorrectionSchema = confirmationSchema.extend({
  id: idSchema.optional(),
  clockInAt: instantSchema.nullish(),
  clockOutAt: instantSchema.nullish(),
  reason: reasonSchema,
  requestedAt: instantSchema.optional(),
  offline: z.boolean().optional(),
  confirm: z.boolean().optional(),
});

/** Returns a refinement that reports the time problem which the server would. */
export const createTimeCheck = (shift, getNow) => (values, context) => {
  const problem = findTimeProblem(shift, values, getNow());
  if (problem) {
    context.addIssue({
      code: 'custom',
      path: [problem.field],
      message: `terms.timeProblems.${problem.code}`,
    });
  }
};

/**
 * Builds the schema of a form that states times for `shift`, with the checks
 * that the server makes. An unchanged time parses as null. For a visit that has
 * no shift yet, `shift` is empty.
 */
export const createStatedTimesSchema = (shift, getNow) =>
  newCorrectionSchema
    .extend(shift.clockInAt ? {} : { clockInAt: instantSchema })
    .transform(({ clockInAt, clockOutAt, ...values }) => ({
      ...values,
      clockInAt: clockInAt === shift.effectiveStart ? null : clockInAt,
      clockOutAt:
        clockOutAt === shift.effectiveEnd && !hasUnconfirmedEnd(shift)
          ? null
          : clockOutAt,
    }))
    .superRefine(createTimeCheck(shift, getNow));

/** A finished visit that the office enters. `assignmentId` overrides `serviceCode`. */
export const visitEntrySchema = z
  .object({
    staffId: idSchema,
    clientIds: clientIdsSchema.min(1, 'validation.required'),
    assignmentId: idSchema.nullish(),
    occurrenceStart: instantSchema.nullish(),
    serviceCode: serviceCodeSchema.nullish(),
    clockInAt: instantSchema,
    clockOutAt: instantSchema,
    reason: reasonSchema,
  })
  .refine(entry => entry?.assignmentId || entry?.serviceCode, {
    path: ['serviceCode'],
    message: 'validation.required',
    // Reported together with the other missing fields.
    when: () => true,
  })
  .refine(entry => countMinutes(entry.clockInAt, entry.clockOutAt) > 0, {
    path: ['clockOutAt'],
    message: 'scheduleTerms.validation.endAfterStart',
  });

export const locationAdoptionSchema = z.object({
  addressIndex: z.number().int().min(0).max(100).default(0),
});

export const exceptionQuerySchema = pageQuerySchema.extend({
  kind: z.enum(exceptionKinds).optional(),
});
