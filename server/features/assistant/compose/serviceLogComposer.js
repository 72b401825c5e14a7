import { describeObservation } from '../../../../rules/goals.js';
import { FieldError } from '../../../http/errors.js';
import { serviceLogType } from '../../serviceLogs/recordType.js';
import { getActorLocale } from '../getActorLocale.js';
import { createNarrativeTask } from './narrativeTask.js';

async function loadShiftFacts(context, { prompt }, draft) {
  const locale = getActorLocale(context);
  const { translate, format } = locale;
  const { shift, observations } = await serviceLogType.present(context, draft);
  if (!prompt && shift.activities.length + observations.length === 0) {
    throw new FieldError('prompt', 'nothing_to_draft_from');
  }
  return {
    activities: shift.activities.map(({ at, type, note }) => ({
      recordedAt: format.toTime(at),
      activity: translate(`terms.activityTypes.${type}`),
      note,
    })),
    goalEntries: observations.map(observation =>
      describeObservation(locale, observation),
    ),
  };
}

export const serviceLogComposer = {
  recordType: serviceLogType,
  loadFacts: loadShiftFacts,
  createTask: () =>
    createNarrativeTask("the narrative of a visit's service log"),
  readReply: ({ text }) => ({ values: { narrative: text } }),
};
