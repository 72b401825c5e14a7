import * as z from 'zod';
import { holdCodes, releasableHoldCodes } from '../billing/holds.js';
import {
  createPatchSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  reasonBodySchema,
  refinePeriod,
} from './common.js';

const MAX_CYCLE_DAYS = 366;
const MAX_AUTHORIZATION_DAYS = 5 * 366;

export const newBillingCycleSchema = refinePeriod(
  z.object({
    id: idSchema.optional(),
    periodStart: dateSchema,
    periodEnd: dateSchema,
  }),
  'periodStart',
  'periodEnd',
  MAX_CYCLE_DAYS,
);

export const cycleVisitQuerySchema = pageQuerySchema.extend({
  held: z.stringbool().default(false),
  holdCode: z.enum(holdCodes).optional(),
});

export const billingFileQuerySchema = z.object({
  testCopy: z.stringbool().default(false),
});

export const holdReleaseSchema = reasonBodySchema.extend({
  code: z.enum(releasableHoldCodes),
});

export const billingAdjustmentQuerySchema = pageQuerySchema.extend({
  resolved: z.stringbool().default(false),
});

const authorizationShape = {
  number: z
    .string()
    .trim()
    .toUpperCase()
    .min(1)
    .max(50)
    .regex(/^[A-Z0-9 ./-]+$/, 'validation.claimText'),
  startDate: dateSchema,
  endDate: dateSchema,
  units: z.number().int().min(1).max(1000000),
};

export const authorizationSchema = refinePeriod(
  z.object({
    id: idSchema.optional(),
    clientId: idSchema,
    payerId: idSchema,
    serviceId: idSchema,
    ...authorizationShape,
  }),
  'startDate',
  'endDate',
  MAX_AUTHORIZATION_DAYS,
);

export const authorizationPatchSchema = createPatchSchema(authorizationShape);

export const authorizationViews = ['current', 'attention', 'ended'];

export const authorizationQuerySchema = pageQuerySchema.extend({
  clientId: idSchema.optional(),
  view: z.enum(authorizationViews).optional(),
});
