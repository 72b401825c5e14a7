import * as z from 'zod';
import { incidentTypes, severities } from '../../../../rules/incidents.js';
import { dateSchema } from '../../../../rules/schemas/common.js';
import { incidentDraftSchema } from '../../../../rules/schemas/incidents.js';
import { addDays, toInstant } from '../../../../rules/time.js';
import { insertIncident } from '../../incidents/incidents.js';
import { incidentType } from '../../incidents/recordType.js';
import { collectText } from '../details/findUnsupportedDetails.js';
import { draftTextSchema } from './narrativeTask.js';

const localTimeSchema = z.object({
  date: dateSchema,
  time: z.iso.time({ precision: -1 }),
});

const replySchema = z
  .object({
    narrative: draftTextSchema.refine(Boolean),
    followUp: draftTextSchema,
    location: draftTextSchema,
    peopleInvolved: draftTextSchema,
    type: z.enum(incidentTypes).nullable(),
    severity: z.enum(severities).nullable(),
    date: z.string().nullable(),
    time: z.string().nullable(),
  })
  .refine(reply => incidentDraftSchema.safeParse(reply).success);

function readReply({ date, time, ...fields }, { organization, today }) {
  const hasTime = localTimeSchema.safeParse({ date, time }).success;
  // "Today" and "last night" give a date that the prompt doesn't spell out.
  const isImpliedDate = [today, addDays(today, -1)].includes(date);
  return {
    values: {
      ...fields,
      occurredAt: hasTime ? toInstant(date, time, organization.timezone) : null,
    },
    checkedText: collectText([
      fields,
      hasTime ? [time, isImpliedDate ? null : date] : null,
    ]),
  };
}

export const incidentComposer = {
  recordType: incidentType,
  insertDraft: insertIncident,
  createTask: ({ today }) => ({
    name: 'incident',
    instructions: `Fill in an incident report from the staff member's prompt. The narrative tells what happened, in the past tense.
A field that the prompt doesn't answer must be null or an empty string. Never guess the severity.
date is YYYY-MM-DD, and time is 24-hour HH:mm. Today is ${today}.`,
    schema: replySchema,
    getProse: reply => `${reply.narrative}\n${reply.followUp}`,
  }),
  readReply,
};
