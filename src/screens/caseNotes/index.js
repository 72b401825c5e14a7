import enTerms from '../../../rules/locales/en/caseNoteTypes.json';
import esTerms from '../../../rules/locales/es/caseNoteTypes.json';
import { createRecordSlots } from '../../components/records/client/createRecordSlots';
import { caseNoteType } from './caseNoteType';
import CaseNoteEditor from './components/CaseNoteEditor';
import CaseNoteRow from './components/CaseNoteRow';
import CaseNoteView from './components/CaseNoteView';
import NewCaseNoteEditor from './components/NewCaseNoteEditor';
import en from './locales/en.json';
import es from './locales/es.json';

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
