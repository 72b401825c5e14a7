import * as z from 'zod';
import { bodySides, regionBoxes } from '../bodyOutline.js';
import { incidentStatuses, injuryKinds, severities } from '../incidents.js';
import { addMinutes } from '../time.js';
import {
  createPatchSchema,
  idSchema,
  instantSchema,
  nameSchema,
  narrativeSchema,
  remarkSchema,
  shortTextSchema,
} from './common.js';
import { createRecordQuerySchema, newRecordSchema } from './records.js';

export const MAX_INCIDENT_LIST_LENGTH = 50;
const MAX_DEADLINE_HOURS = 90 * 24;
const CLOCK_TOLERANCE_MINUTES = 5;

const createListSchema = itemSchema =>
  z.array(itemSchema).max(MAX_INCIDENT_LIST_LENGTH);

export const injurySchema = z
  .object({
    side: z.enum(bodySides),
    region: z.enum(Object.keys({ ...regionBoxes.front, ...regionBoxes.back })),
    kind: z.enum(injuryKinds),
    note: shortTextSchema.default(''),
  })
  .refine(({ side, region }) => region in regionBoxes[side], {
    path: ['region'],
    message: 'validation.invalid',
  });

/** Who was told, and when. */
export const notificationSchema = z.object({
  name: nameSchema,
  at: instantSchema,
});

/** A draft may lack any of these. */
export const incidentDraftSchema = z
  .object({
    type: nameSchema.nullable(),
    severity: z.enum(severities).nullable(),
    occurredAt: instantSchema.nullable(),
    /** Null means that it was discovered as it happened. */
    discoveredAt: instantSchema.nullable(),
    location: shortTextSchema,
    involvedStaff: createListSchema(
      z.object({ id: idSchema, displayName: nameSchema }),
    ),
    peopleInvolved: remarkSchema,
    narrative: narrativeSchema,
    followUp: narrativeSchema,
    injuries: createListSchema(injurySchema),
    notifications: createListSchema(notificationSchema),
  })
  .partial();

export const newIncidentSchema = newRecordSchema.extend({
  ...incidentDraftSchema.shape,
  clientId: idSchema,
  aiGenerated: z.boolean().optional(),
});

export const incidentPatchSchema = createPatchSchema(incidentDraftSchema.shape);

export const incidentQuerySchema = createRecordQuerySchema(
  incidentStatuses,
).extend({ severity: z.enum(severities).optional() });

/** What an incident must have before it can be submitted. */
export const incidentSubmissionSchema = incidentDraftSchema
  .extend({
    type: nameSchema,
    severity: z.enum(severities),
    occurredAt: instantSchema,
    narrative: narrativeSchema.regex(/\S/, 'validation.required'),
  })
  .refine(
    ({ occurredAt, discoveredAt }) =>
      !discoveredAt || occurredAt <= discoveredAt,
    { path: ['discoveredAt'], message: 'incidentTerms.discoveredTooEarly' },
  );

/** Adds to `schema` that none of the instants in `fields` is after `getNow()`. */
export const refuseFutureTimes = (schema, fields, getNow) =>
  schema.superRefine((values, context) => {
    const latest = addMinutes(getNow(), CLOCK_TOLERANCE_MINUTES);
    for (const field of fields.filter(name => values[name] > latest)) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: 'incidentTerms.inFuture',
      });
    }
  });

export const incidentTimeFields = ['occurredAt', 'discoveredAt'];

/** Without a `ruleId`, the report meets every pending deadline. */
export const incidentReportSchema = z.object({
  ruleId: idSchema.optional(),
  at: instantSchema.optional(),
  reference: shortTextSchema.default(''),
});

export const incidentClosingSchema = z.object({
  reason: remarkSchema.optional(),
});

const deadlineRuleShape = {
  name: nameSchema,
  types: createListSchema(nameSchema).optional(),
  severities: z.array(z.enum(severities)).max(severities.length).optional(),
  countsFrom: z.enum(['discovery', 'occurrence']).optional(),
  hours: z.number().int().min(0).max(MAX_DEADLINE_HOURS).nullish(),
  nextWorkdayTime: z.iso.time({ precision: -1 }).nullish(),
};

export const deadlineRuleSchema = z
  .object({ id: idSchema.optional(), ...deadlineRuleShape })
  .refine(rule => Number.isInteger(rule.hours) || rule.nextWorkdayTime, {
    path: ['hours'],
    message: 'validation.required',
  });

export const deadlineRulePatchSchema = createPatchSchema(deadlineRuleShape);
