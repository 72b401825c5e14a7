import { caseNoteType } from '../../caseNotes/caseNoteType';
import { incidentType } from '../../incidents/incidentType';

export const getRecordType = composeType =>
  composeType === 'incident' ? incidentType : caseNoteType;
