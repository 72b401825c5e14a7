// Starting points for an organization's reporting deadlines, by state. They come
// from secondary summaries, so the app asks an admin to check them. Where a state
// reports only some incidents, a preset errs toward counting down for more.
import difference from 'lodash/difference.js';
import { incidentTypes, seriousTypes, urgentSeverities } from './incidents.js';

const ohioMajorTypes = [...seriousTypes, 'peer_to_peer'];
const ohioWrittenReport = {
  recipient: 'writtenReport',
  nextWorkdayTime: '15:00',
};
const pennsylvaniaLongTypes = ['restraint', 'medication_error'];

/** A rule's name is the translation of its `recipient`. */
export const deadlinePresets = {
  California: [
    { recipient: 'regionalCenter', hours: 24 },
    { recipient: 'writtenReport', hours: 48, countsFrom: 'occurrence' },
  ],
  Minnesota: [
    { recipient: 'representativeAndManager', hours: 24 },
    { recipient: 'licensing', types: ['death', 'injury'], hours: 24 },
  ],
  'New York': [
    { recipient: 'opwdd', hours: 0 },
    { recipient: 'irma', hours: 24, nextWorkdayTime: '17:00' },
  ],
  Ohio: [
    { recipient: 'countyBoard', types: ohioMajorTypes, hours: 4 },
    { ...ohioWrittenReport, types: ohioMajorTypes },
    {
      ...ohioWrittenReport,
      types: difference(incidentTypes, ohioMajorTypes),
      severities: urgentSeverities,
    },
  ],
  Pennsylvania: [
    {
      recipient: 'stateSystem',
      types: difference(incidentTypes, pennsylvaniaLongTypes),
      hours: 24,
    },
    { recipient: 'stateSystem', types: pennsylvaniaLongTypes, hours: 72 },
    { recipient: 'designees', hours: 24 },
  ],
  Virginia: [
    {
      recipient: 'departmentAndRepresentative',
      severities: ['medium', ...urgentSeverities],
      hours: 24,
    },
  ],
};
