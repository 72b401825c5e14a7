// How an observation's `value` is read, for each measure of a goal.
import { MINUTES_PER_DAY } from './time.js';

/** From the most help to none. */
export const promptLevels = [1, 2, 3, 4, 5];
/** Mild, moderate and severe. */
export const intensityLevels = [1, 2, 3];
/** From very unhappy to very happy. */
export const moodLevels = [1, 2, 3, 4, 5];

const MAX_COUNT = 1000;

/**
 * `valueRange` bounds one observation, and `targetRange` the goal's target.
 * `getDayValue({ value, count })` turns the sum and the count of a day's
 * observations into the figure that is compared with the target.
 */
export const goalMeasures = {
  done: {
    valueRange: [0, 1],
    targetRange: [1, 100],
    getDayValue: ({ value, count }) => (100 * value) / count,
  },
  prompting: {
    valueRange: [promptLevels[0], promptLevels.at(-1)],
    targetRange: [promptLevels[0], promptLevels.at(-1)],
    getDayValue: ({ value, count }) => value / count,
  },
  count: {
    valueRange: [0, MAX_COUNT],
    targetRange: [1, MAX_COUNT],
    getDayValue: ({ value }) => value,
  },
  minutes: {
    valueRange: [0, MINUTES_PER_DAY],
    targetRange: [1, MINUTES_PER_DAY],
    getDayValue: ({ value }) => value,
  },
};

/**
 * Describes a target, a day's value or an average. A fraction of a prompt level
 * rounds down, so that a missed target never reads as met.
 */
export function describeGoalValue({ translate, format }, measure, value) {
  switch (measure) {
    case 'done':
      return format.toPercent(value / 100);
    case 'prompting':
      return translate(`goalTerms.promptLevels.${Math.floor(value)}`);
    case 'count':
      return translate('goalTerms.times', {
        count: Math.round(value * 10) / 10,
      });
    default:
      return format.toDuration(Math.round(value));
  }
}

export const describeGoalTarget = (locale, { measure, target }) =>
  locale.translate(`goalTerms.targets.${measure}`, {
    value: describeGoalValue(locale, measure, target),
  });

/** Takes a goal's figures, as `summarizeGoal` returns them. */
export const describeGoalProgress = (
  { translate },
  { days, onTargetDayCount },
) =>
  days.length > 0
    ? translate('goalTerms.daysOnTarget', {
        onTarget: onTargetDayCount,
        count: days.length,
      })
    : translate('goalTerms.noData');

export const describeMood = ({ translate }, value) =>
  translate(`goalTerms.moods.${Math.round(value)}`);

/** Takes a behavior's figures, as `summarizeBehavior` returns them. */
export function describeBehaviorFigures({ translate, format }, figures) {
  const { count, averageIntensity, totalMinutes } = figures;
  if (count === 0) {
    return translate('goalTerms.noData');
  }
  return [
    translate('goalTerms.times', { count }),
    totalMinutes > 0 &&
      translate('goalTerms.totalDuration', {
        duration: format.toDuration(totalMinutes),
      }),
    translate('goalTerms.averageIntensity', {
      intensity: translate(
        `goalTerms.intensities.${Math.round(averageIntensity)}`,
      ),
    }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Describes the `value` of one observation of a goal. */
export const describeGoalEntry = (locale, measure, value) =>
  measure === 'done'
    ? locale.translate(value ? 'goalTerms.done' : 'goalTerms.notDone')
    : describeGoalValue(locale, measure, value);

/** Returns an observation's `subject`, its `result`, and lines of `details`. */
export function describeObservation(locale, observation) {
  const { translate, format } = locale;
  const { kind, value, durationMinutes, antecedent, intervention } =
    observation;
  if (kind === 'goal') {
    return {
      subject: observation.goal.outcome,
      result: describeGoalEntry(locale, observation.goal.measure, value),
      details: [],
    };
  }
  if (kind === 'mood') {
    return {
      subject: translate('goalTerms.mood'),
      result: describeMood(locale, value),
      details: [],
    };
  }
  return {
    subject: observation.behavior.name,
    result: translate(`goalTerms.intensities.${value}`),
    details: [
      durationMinutes &&
        translate('goalTerms.lasted', {
          duration: format.toDuration(durationMinutes),
        }),
      antecedent && `${translate('goalTerms.antecedent')}: ${antecedent}`,
      intervention && `${translate('goalTerms.intervention')}: ${intervention}`,
    ].filter(Boolean),
  };
}
