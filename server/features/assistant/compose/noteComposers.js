import { getRecentPeriod } from '../../../../rules/periods.js';
import { insertCaseNote } from '../../caseNotes/insertCaseNote.js';
import { caseNoteType } from '../../caseNotes/recordType.js';
import {
  DEFAULT_PERIOD_DAYS,
  describeFigures,
} from '../summary/describeFigures.js';
import { createNarrativeTask } from './narrativeTask.js';

const createNoteComposer = (type, subject) => ({
  recordType: caseNoteType,
  draftFilter: { type },
  insertDraft: insertCaseNote,
  createTask: () => createNarrativeTask(subject),
  readReply: ({ text }, { language }) => ({ values: { body: text, language } }),
});

export const caseNoteComposer = createNoteComposer('case_note', 'a case note');

export const progressSummaryComposer = {
  ...createNoteComposer('progress_summary', 'a progress summary'),
  async loadFacts(context, { clientId }) {
    const period = getRecentPeriod(context.today, DEFAULT_PERIOD_DAYS);
    const figures = await describeFigures(context, clientId, period);
    return {
      figuresPeriod: `the last ${DEFAULT_PERIOD_DAYS} days`,
      figures: figures.map(({ label, text }) => `${label}: ${text}`),
    };
  },
};
