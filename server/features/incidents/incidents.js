import { MAX_INCIDENT_LIST_LENGTH } from '../../../rules/schemas/incidents.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { authorizeClientRecord } from '../review/clientRecords.js';
import {
  applyTransition,
  checkSelfApproval,
  clampToNow,
} from '../review/transitions.js';
import { incidentType } from './recordType.js';

/** Authorizes and stores the caller's draft. `values` needs only `clientId`. */
export async function insertIncident(context, values) {
  const { store, actor, now } = context;
  const draft = {
    createdAt: now,
    ...values,
    authorId: actor.id,
    reporterId: actor.id,
  };
  const incident = { ...draft, ...incidentType.deriveFields(context, draft) };
  await authorizeClientRecord(context, incident);
  return store.incidents.insert(incident);
}

export async function closeIncident(context) {
  const { record, body } = context;
  await checkSelfApproval(context, incidentType, record);
  return applyTransition(context, incidentType, record, {
    action: 'close',
    reason: body.reason || undefined,
  });
}

function requireSubmitted({ submittedAt, voidedAt }) {
  if (!submittedAt || voidedAt) {
    throw new ConflictError('wrong_status');
  }
}

export function addNotification(context) {
  const { store, record, body } = context;
  requireSubmitted(record);
  if (record.notifications.length >= MAX_INCIDENT_LIST_LENGTH) {
    throw new ConflictError('too_many_notifications', {
      limit: MAX_INCIDENT_LIST_LENGTH,
    });
  }
  const notification = { ...body, at: clampToNow(context, body.at) };
  return store.incidents.update(record.id, {
    notifications: [...record.notifications, notification],
  });
}

/** Records that the incident was reported, which stops that deadline's countdown. */
export async function recordReport(context) {
  const { store, actor, record, body } = context;
  requireSubmitted(record);
  if (body.at < record.occurredAt) {
    throw new FieldError('at', 'report_before_incident');
  }
  const { deadlines } = await incidentType.present(context, record);
  const newReports = deadlines
    .filter(({ ruleId }) => !body.ruleId || ruleId === body.ruleId)
    .map(deadline => ({
      ...deadline,
      at: clampToNow(context, body.at),
      reference: body.reference,
      staffName: actor.displayName,
    }));
  if (newReports.length === 0) {
    throw new ConflictError('no_pending_deadline');
  }
  return store.incidents.update(record.id, {
    reports: [...record.reports, ...newReports],
  });
}
