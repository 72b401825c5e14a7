import { isAdmin } from '../../../rules/accessChanges.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { deriveClientFields } from './queries.js';

function refuseFutureDate(field, date, today) {
  if (date && date > today) {
    throw new FieldError(field, 'date_in_future');
  }
}

/** Whoever adds a client without being an admin gets them on their caseload. */
export async function createClient({ store, actor, body, today }) {
  refuseFutureDate('dob', body.dob, today);
  const client = await store.clients.insert({
    ...body,
    ...deriveClientFields(body),
  });
  if (!isAdmin(actor)) {
    await store.caseloads.insert({
      staffId: actor.id,
      clientId: client.id,
      startDate: today,
    });
  }
  return client;
}

export function updateClient({ store, record, body, today }) {
  const changes = extractChanges(record, body);
  refuseFutureDate('dob', changes.dob, today);
  return store.clients.update(record.id, {
    ...changes,
    ...deriveClientFields({ ...record, ...changes }),
  });
}

/** Caseloads stay as they are, so that the care team can finish its records. */
export function dischargeClient({ store, record, body, today }) {
  const { dischargedOn = today } = body;
  if (record.dischargedOn) {
    throw new ConflictError('already_discharged');
  }
  refuseFutureDate('dischargedOn', dischargedOn, today);
  return store.clients.update(record.id, { dischargedOn });
}

export function readmitClient({ store, record }) {
  if (!record.dischargedOn) {
    throw new ConflictError('not_discharged');
  }
  return store.clients.update(record.id, { dischargedOn: null });
}
