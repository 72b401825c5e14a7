import { caseNoteType } from '../../caseNotes/caseNoteType';
import { formType } from '../../forms/recordTypes';
import { incidentType } from '../../incidents/incidentType';

const otherRecordTypes = { incident: incidentType, form: formType };

export const getRecordType = composeType =>
  otherRecordTypes[composeType] ?? caseNoteType;
