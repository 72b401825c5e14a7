import * as z from 'zod';
import { limits } from '../limits.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  remarkSchema,
} from './common.js';
import { serviceCodeSchema } from './organization.js';

const accuracySchema = z.number().min(0).max(20000000);

export const clockInSchema = z.object({
  id: idSchema.optional(),
  clientId: idSchema,
  assignmentId: idSchema.nullish(),
  occurrenceStart: instantSchema.nullish(),
  groupId: idSchema.nullish(),
  serviceCode: serviceCodeSchema.optional(),
  clockInAt: instantSchema,
  clockInLat: latitudeSchema.nullish(),
  clockInLng: longitudeSchema.nullish(),
  clockInAccuracyM: accuracySchema.nullish(),
  mocked: z.boolean().default(false),
  manual: z.boolean().default(false),
  offline: z.boolean().default(false),
  reason: remarkSchema.nullish(),
});

export const clockOutSchema = z.object({
  clockOutAt: instantSchema,
  clockOutLat: latitudeSchema.nullish(),
  clockOutLng: longitudeSchema.nullish(),
  clockOutAccuracyM: accuracySchema.nullish(),
  mocked: z.boolean().default(false),
  offline: z.boolean().default(false),
  reason: remarkSchema.nullish(),
});

export const fixSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: accuracySchema,
  mocked: z.boolean().default(false),
});

const pingSchema = fixSchema.extend({ at: instantSchema });

/** One ping, or a batch as `{ pings }`. */
export const pingsSchema = z.union([
  z.object({ pings: z.array(pingSchema).min(1).max(limits.pingsPerRequest) }),
  pingSchema,
]);

export const activityTypes = [
  'personal_care',
  'meal',
  'medication',
  'household',
  'community',
  'transport',
  'skills',
  'exercise',
  'social',
  'other',
];

export const newActivitySchema = z.object({
  id: idSchema.optional(),
  at: instantSchema.optional(),
  type: z.enum(activityTypes).default('other'),
  note: remarkSchema.default(''),
});

export const shiftQuerySchema = pageQuerySchema.extend({
  staffId: idSchema.optional(),
  clientId: idSchema.optional(),
  status: z.enum(['active', 'ended', 'flagged']).optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
