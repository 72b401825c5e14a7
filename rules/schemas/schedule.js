import uniq from 'lodash/uniq.js';
import * as z from 'zod';
import { MAX_OCCURRENCE_DAYS } from '../occurrences.js';
import { pictureIcons } from '../pictures.js';
import { isSupportedRule, repeatsMoreThanDaily } from '../recurrence.js';
import { countMinutes, MINUTES_PER_DAY } from '../time.js';
import {
  createDateRangeSchema,
  createPatchSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  remarkSchema,
} from './common.js';
import { serviceCodeSchema } from './organization.js';

const MAX_GROUP_SIZE = 100;
const MAX_RULE_LENGTH = 200;

export const recurrenceSchema = z
  .string()
  .trim()
  .max(MAX_RULE_LENGTH)
  .toUpperCase()
  .transform(text => text.replace(/^RRULE:|;$/g, ''))
  .refine(
    text => !repeatsMoreThanDaily(text),
    'scheduleTerms.validation.tooFrequent',
  )
  .refine(isSupportedRule, 'scheduleTerms.validation.unsupportedRule');

export const clientIdsSchema = z
  .array(idSchema)
  .max(MAX_GROUP_SIZE)
  .overwrite(uniq);

const planShape = {
  staffId: idSchema.nullish(),
  clientIds: clientIdsSchema,
  serviceCode: serviceCodeSchema.nullish(),
  siteId: idSchema.nullish(),
  title: nameSchema.nullish(),
  picture: z.enum(Object.keys(pictureIcons)).nullish(),
  start: instantSchema,
  end: instantSchema,
  recurrence: recurrenceSchema.nullish(),
  note: remarkSchema.optional(),
  /** Puts the clients on the staff member's caseload for the uncovered dates. */
  addSupportCaseload: z.boolean().optional(),
};

/** Returns `[field, message key]` for each rule between fields that `plan` breaks. */
function findPlanProblems(plan) {
  const { staffId, clientIds, serviceCode, title, start, end } = plan;
  const minutes = countMinutes(start, end);
  const isActivity = !serviceCode && Boolean(title);
  const hasClients = clientIds.length > 0;
  return [
    !serviceCode && !title && ['serviceCode', 'validation.required'],
    !staffId &&
      !(isActivity && hasClients) && ['staffId', 'validation.required'],
    !hasClients && !isActivity && ['clientIds', 'validation.required'],
    minutes < 1 && ['end', 'scheduleTerms.validation.endAfterStart'],
    minutes > MAX_OCCURRENCE_DAYS * MINUTES_PER_DAY && [
      'end',
      'scheduleTerms.validation.tooLong',
    ],
  ].filter(Boolean);
}

/** An activity has a `title` in place of a `serviceCode`, and staff or clients. */
export const newAssignmentSchema = z
  .object({ id: idSchema.optional(), ...planShape })
  .superRefine((plan, context) => {
    for (const [field, message] of findPlanProblems(plan)) {
      const params = { limit: MAX_OCCURRENCE_DAYS };
      context.addIssue({ code: 'custom', path: [field], message, params });
    }
  });

export const changeScopes = ['this', 'following', 'all'];

/** Which occurrences of a repeating assignment a change applies to. */
export const changeTargetSchema = z.object({
  scope: z.enum(changeScopes).optional(),
  occurrenceStart: instantSchema.optional(),
});

export const assignmentPatchSchema = createPatchSchema({
  ...planShape,
  ...changeTargetSchema.shape,
  /** Restores one cancelled occurrence. */
  cancelled: z.literal(false),
});

export const occurrenceQuerySchema = changeTargetSchema.omit({ scope: true });

export const personFilterShape = {
  staffId: idSchema.optional(),
  clientId: idSchema.optional(),
};

const scheduleFilterShape = {
  ...personFilterShape,
  everyone: z.stringbool().optional(),
};

export const assignmentQuerySchema = pageQuerySchema.extend(personFilterShape);

export const scheduleQuerySchema = createDateRangeSchema(scheduleFilterShape);

export const weekQuerySchema = z.object({
  weekStart: dateSchema,
  ...scheduleFilterShape,
});

export const pictureScheduleQuerySchema = z.object({ date: dateSchema });
