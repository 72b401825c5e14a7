import { authorizeClientRecord } from '../review/clientRecords.js';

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
  return store.caseNotes.insert(note);
}
