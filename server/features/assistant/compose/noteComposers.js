import { getRecentPeriod } from '../../../../rules/periods.js';
import { insertCaseNote } from '../../caseNotes/insertCaseNote.js';
import { caseNoteType } from '../../caseNotes/recordType.js';
import {
  DEFAULT_PERIOD_DAYS,
  describeFigures,
} from '../summary/describeFigures.js';
import { writeNarrative } from './writeNarrative.js';

const createNoteComposer = (type, subject) => ({
  recordType: caseNoteType,
  draftFilter: { type },
  insertDraft: insertCaseNote,
  async writeDraft(runTask, { language }) {
    const body = await writeNarrative(runTask, subject);
    return { values: { body, language }, prose: body };
  },
});

export const caseNoteComposer = createNoteComposer('case_note', 'a case note');

export const progressSummaryComposer = {
  ...createNoteComposer('progress_summary', 'a progress summary'),
  async loadInput(context, { client }) {
    const period = getRecentPeriod(context.today, DEFAULT_PERIOD_DAYS);
    const figures = await describeFigures(context, client.id, period);
    const facts = {
      figuresPeriod: `the last ${DEFAULT_PERIOD_DAYS} days`,
      figures: figures.map(({ label, text }) => `${label}: ${text}`),
    };
    return { facts };
  },
};
