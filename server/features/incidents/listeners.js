import { seriousTypes, urgentSeverities } from '../../../rules/incidents.js';
import {
  incidentDraftSchema,
  incidentTimeFields,
  refuseFutureTimes,
} from '../../../rules/schemas/incidents.js';
import { parseInput } from '../../http/requestInput.js';
import { findOwnDrafts } from '../review/queries.js';
import { assignReviewers } from './assignReviewers.js';
import { findDeadlineRules } from './deadlines.js';
import { incidentType } from './recordType.js';

// Many states allow 24 hours. The organization replaces these with its own rules.
const starterRules = [
  { severities: urgentSeverities },
  { severities: ['low', 'medium'], types: seriousTypes },
].map(filter => ({ name: 'State or county agency', hours: 24, ...filter }));

/** A device whose clock is ahead is judged by that clock, so its report is kept. */
function requirePastTimes({ now, clockSkewMs, translate }, incident) {
  const getLatestNow = () =>
    new Date(Date.parse(now) + Math.max(clockSkewMs, 0)).toISOString();
  parseInput(
    refuseFutureTimes(incidentDraftSchema, incidentTimeFields, getLatestNow),
    incident,
    translate,
  );
}

export const incidentListeners = {
  'organization.created': ({ store }) =>
    store.deadlineRules.insertMany(starterRules),
  'incident.transitioning': (context, { record, action }) => {
    if (action === 'submit') {
      requirePastTimes(context, record);
    }
  },
  'incident.transitioned': async (context, { record, action }) => {
    if (action === 'submit') {
      await assignReviewers(context, record);
    }
  },
  'fieldData.reading': async (context, { fieldData }) => {
    fieldData.incidents = await findOwnDrafts(context, incidentType);
    fieldData.deadlineRules = await findDeadlineRules(context);
  },
};
