import * as z from 'zod';
import { goalMeasures, intensityLevels, moodLevels } from '../goals.js';
import { MINUTES_PER_DAY } from '../time.js';
import {
  createPatchSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  remarkSchema,
} from './common.js';

const MAX_INSTRUCTIONS_LENGTH = 4000;

const createRangeSchema = ([min, max]) => z.number().int().min(min).max(max);
const instructionsSchema = z.string().trim().max(MAX_INSTRUCTIONS_LENGTH);

export const createTargetSchema = measure =>
  z.object({ target: createRangeSchema(goalMeasures[measure].targetRange) });

export const createGoalValueSchema = measure =>
  z.object({ value: createRangeSchema(goalMeasures[measure].valueRange) });

const newItemSchema = z.object({ id: idSchema.optional(), clientId: idSchema });

const goalShape = {
  outcome: nameSchema,
  instructions: instructionsSchema.optional(),
};

export const newGoalSchema = z.discriminatedUnion(
  'measure',
  Object.keys(goalMeasures).map(measure =>
    newItemSchema.extend({
      ...goalShape,
      ...createTargetSchema(measure).shape,
      measure: z.literal(measure),
    }),
  ),
);

/** The measure is fixed, since it gives recorded values their meaning. */
export const goalPatchSchema = createPatchSchema({
  ...goalShape,
  target: z.number(),
  active: z.boolean(),
});

const behaviorShape = {
  name: nameSchema,
  instructions: instructionsSchema.optional(),
};

export const newBehaviorSchema = newItemSchema.extend(behaviorShape);

export const behaviorPatchSchema = createPatchSchema({
  ...behaviorShape,
  active: z.boolean(),
});

export const planItemQuerySchema = pageQuerySchema.extend({
  clientId: idSchema.optional(),
  active: z.stringbool().optional(),
});

const behaviorDetailsShape = {
  value: z.literal(intensityLevels),
  durationMinutes: createRangeSchema([1, MINUTES_PER_DAY]).nullish(),
  antecedent: remarkSchema.nullish(),
  intervention: remarkSchema.nullish(),
};

const observationSchema = newItemSchema.extend({
  shiftId: idSchema.nullish(),
  at: instantSchema.optional(),
  offline: z.boolean().default(false),
});

export const newObservationSchema = z.discriminatedUnion('kind', [
  observationSchema.extend({
    kind: z.literal('goal'),
    goalId: idSchema,
    value: z.number(),
  }),
  observationSchema.extend({
    kind: z.literal('behavior'),
    behaviorId: idSchema,
    ...behaviorDetailsShape,
  }),
  observationSchema.extend({
    kind: z.literal('mood'),
    value: z.literal(moodLevels),
  }),
]);

export const behaviorDetailsSchema = createPatchSchema(behaviorDetailsShape);
