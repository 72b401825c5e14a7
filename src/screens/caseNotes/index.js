import enTerms from '../../../rules/locales/en/caseNoteTypes.json';
import esTerms from '../../../rules/locales/es/caseNoteTypes.json';
import { createRecordSlots } from '../../components/records/client/createRecordSlots';
import { lazyWithPreload } from '../../navigation/preloadedComponents';
import { caseNoteType } from './caseNoteType';
import CaseNoteRow from './components/CaseNoteRow';
import en from './locales/en.json';
import es from './locales/es.json';

const CaseNoteEditor = lazyWithPreload(
  () => import('./components/CaseNoteEditor'),
);
const CaseNoteView = lazyWithPreload(() => import('./components/CaseNoteView'));
const NewCaseNoteEditor = lazyWithPreload(
  () => import('./components/NewCaseNoteEditor'),
);

export default {
  messages: {
    en: { ...en, caseNoteTypes: enTerms },
    es: { ...es, caseNoteTypes: esTerms },
  },
  slots: createRecordSlots(caseNoteType, {
    order: 50,
    counter: 'notesToApprove',
    components: {
      Row: CaseNoteRow,
      View: CaseNoteView,
      Editor: CaseNoteEditor,
      NewEditor: NewCaseNoteEditor,
    },
  }),
};
