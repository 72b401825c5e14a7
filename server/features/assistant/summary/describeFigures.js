import {
  describeBehaviorFigures,
  describeGoalProgress,
  describeGoalTarget,
  describeMood,
} from '../../../../rules/goals.js';
import { getLocale } from '../../../translations.js';
import { computeClientFigures } from '../../clientRecord/figures.js';

export const DEFAULT_PERIOD_DAYS = 30;

/** Returns `{ type, id, label, text }` for each goal and behavior, and for mood. */
export async function describeFigures(context, clientId, period) {
  const locale = getLocale(context);
  const { goals, behaviors, mood } = await computeClientFigures(
    context,
    clientId,
    period,
  );
  const moodFigure = mood.days.length > 0 && {
    type: 'mood',
    id: null,
    label: locale.translate('goalTerms.mood'),
    text: locale.translate('assistant.summary.averageMood', {
      mood: describeMood(locale, mood.average),
      count: mood.days.length,
    }),
  };
  return [
    ...goals.map(goal => ({
      type: 'goal',
      id: goal.id,
      label: goal.outcome,
      text: `${describeGoalTarget(locale, goal)} · ${describeGoalProgress(locale, goal)}`,
    })),
    ...behaviors.map(behavior => ({
      type: 'behavior',
      id: behavior.id,
      label: behavior.name,
      text: describeBehaviorFigures(locale, behavior),
    })),
    moodFigure,
  ].filter(Boolean);
}
