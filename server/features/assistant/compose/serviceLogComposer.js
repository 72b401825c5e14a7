import { describeObservation } from '../../../../rules/goals.js';
import { FieldError } from '../../../http/errors.js';
import { getLocale } from '../../../translations.js';
import { serviceLogType } from '../../serviceLogs/recordType.js';
import { writeNarrative } from './writeNarrative.js';

async function loadShiftFacts(context, { request, draft }) {
  const locale = getLocale(context);
  const { translate, format } = locale;
  const { shift, observations } = await serviceLogType.present(context, draft);
  if (!request.prompt && shift.activities.length + observations.length === 0) {
    throw new FieldError('prompt', 'nothing_to_draft_from');
  }
  const facts = {
    activities: shift.activities.map(({ at, type, note }) => ({
      recordedAt: format.toTime(at),
      activity: translate(`terms.activityTypes.${type}`),
      note,
    })),
    goalEntries: observations.map(observation =>
      describeObservation(locale, observation),
    ),
  };
  return { facts };
}

export const serviceLogComposer = {
  recordType: serviceLogType,
  loadInput: loadShiftFacts,
  async writeDraft(runTask) {
    const narrative = await writeNarrative(
      runTask,
      "the narrative of a visit's service log",
    );
    return { values: { narrative }, prose: narrative };
  },
};
