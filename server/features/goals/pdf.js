import { describeObservation } from '../../../rules/goals.js';

/** Writes a shift's entries, as `findObservations` returns them. */
export function writeObservations(pdf, observations) {
  if (observations.length === 0) {
    return;
  }
  pdf.addSubheading(pdf.translate('goalTerms.observations'));
  pdf.addFacts(
    observations.map(observation => {
      const { subject, result, details } = describeObservation(
        pdf,
        observation,
      );
      return [
        pdf.format.toTime(observation.at),
        [`${subject}: ${result}`, ...details].join('\n'),
      ];
    }),
  );
}
