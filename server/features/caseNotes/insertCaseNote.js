import max from 'lodash/max.js';
import {
  caseNoteDraftSchema,
  refuseFutureDate,
} from '../../../rules/schemas/caseNotes.js';
import { toLocalDate } from '../../../rules/time.js';
import { parseInput } from '../../http/requestInput.js';
import { authorizeClientRecord } from '../review/clientRecords.js';
import { caseNoteType } from './recordType.js';

/** A device whose clock was ahead is judged by its `createdAt`, so its note is kept. */
function requirePastDate({ organization, body, now, translate }, serviceDate) {
  const latestAt = max([now, body?.createdAt]);
  const latestDate = toLocalDate(latestAt, organization.timezone);
  const schema = refuseFutureDate(caseNoteDraftSchema, latestDate);
  parseInput(schema, { serviceDate }, translate);
}

/** Authorizes and stores the caller's draft. `values` needs only `clientId`. */
export async function insertCaseNote(context, values) {
  const { store, actor, today } = context;
  const note = {
    serviceDate: today,
    language: actor.language,
    ...values,
    authorId: actor.id,
  };
  await authorizeClientRecord(context, note);
  requirePastDate(context, note.serviceDate);
  return store.caseNotes.insert({
    ...note,
    ...caseNoteType.deriveFields(context, note),
  });
}
