import pickBy from 'lodash/pickBy.js';
import * as z from 'zod';
import { incidentTypes, severities } from '../../../../rules/incidents.js';
import { dateSchema } from '../../../../rules/schemas/common.js';
import { incidentDraftSchema } from '../../../../rules/schemas/incidents.js';
import { toInstant, toLocalDate, toLocalTime } from '../../../../rules/time.js';
import { insertIncident } from '../../incidents/incidents.js';
import { incidentType } from '../../incidents/recordType.js';
import { describeDateToCheck } from './describeDateToCheck.js';
import { draftTextSchema } from './writeNarrative.js';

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

const getProse = ({ narrative, followUp }) => `${narrative}\n${followUp}`;

function listAnswers({ organization: { timezone }, today }, incident) {
  const { occurredAt, location, peopleInvolved } = incident;
  const timeAnswers = occurredAt
    ? [
        describeDateToCheck(toLocalDate(occurredAt, timezone), today),
        toLocalTime(occurredAt, timezone),
      ]
    : [];
  return [...timeAnswers, location, peopleInvolved];
}

async function writeDraft(runTask, input) {
  const { organization, today } = input;
  const { date, time, ...fields } = await runTask({
    name: 'incident',
    instructions: `Fill in an incident report from the staff member's prompt. The narrative tells what happened, in the past tense.
A field that the prompt doesn't answer must be null or an empty string. Never guess the severity.
date is YYYY-MM-DD, and time is 24-hour HH:mm. Today is ${today}.`,
    schema: replySchema,
    getProse,
  });
  const hasTime = localTimeSchema.safeParse({ date, time }).success;
  const occurredAt = hasTime
    ? toInstant(date, time, organization.timezone)
    : null;
  const incident = { ...fields, occurredAt };
  return {
    values: pickBy(incident),
    prose: getProse(incident),
    answers: listAnswers(input, incident),
  };
}

export const incidentComposer = {
  recordType: incidentType,
  insertDraft: insertIncident,
  writeDraft,
  listKeptValues: (context, incident) => [
    incident.followUp,
    ...listAnswers(context, incident),
  ],
};
