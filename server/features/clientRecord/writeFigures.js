import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  describeBehaviorFigures,
  describeGoalProgress,
  describeGoalTarget,
  describeGoalValue,
  describeMood,
} from '../../../rules/goals.js';
import { pdfStyles } from '../../pdf/PdfWriter.js';

const toColumns = (pdf, names) =>
  names.map(name => ({ title: pdf.translate(`goalTerms.${name}`), share: 1 }));

const writeDays = (pdf, days, describeValue) =>
  pdf.addTable(
    toColumns(pdf, ['day', 'result', 'entries']),
    days.map(({ date, value, entryCount }) => [
      pdf.format.toDate(date),
      describeValue(value),
      entryCount,
    ]),
  );

function writeGoal(pdf, goal) {
  pdf.addHeading(goal.outcome);
  pdf.addParagraph(
    `${describeGoalTarget(pdf, goal)}\n${describeGoalProgress(pdf, goal)}`,
  );
  writeDays(pdf, goal.days, value =>
    describeGoalValue(pdf, goal.measure, value),
  );
}

function writeBehavior(pdf, behavior) {
  pdf.addHeading(behavior.name);
  pdf.addParagraph(describeBehaviorFigures(pdf, behavior));
  pdf.addTable(
    toColumns(pdf, ['weekOf', 'entries']),
    behavior.weeks
      .filter(week => week.count !== null)
      .map(week => [pdf.format.toDate(week.weekStart), week.count]),
  );
}

/** Writes the result of `computeClientFigures`, from a new page. */
export async function writeFigures(pdf, { goals, behaviors, mood }) {
  if (goals.length + behaviors.length + mood.days.length === 0) {
    return;
  }
  pdf.addPage();
  pdf.addParagraph(pdf.translate('goalTerms.observations'), pdfStyles.title);
  for (const goal of goals) {
    writeGoal(pdf, goal);
    await yieldToEventLoop();
  }
  behaviors.forEach(behavior => writeBehavior(pdf, behavior));
  if (mood.days.length > 0) {
    pdf.addHeading(pdf.translate('goalTerms.mood'));
    writeDays(pdf, mood.days, value => describeMood(pdf, value));
  }
}
