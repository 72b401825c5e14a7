import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { waitUntil } from '../../support/waitUntil.js';

const WRITER_COUNT = 8;
const NOTES_PER_PHASE = 40;

/** Repeats a write after no reply or a 503, as the outbox does. */
async function deliverWrite(user, path, body) {
  const headers = { 'idempotency-key': randomUUID() };
  const { status } = await waitUntil(async () => {
    const reply = await user.post(path, body, headers).catch(() => null);
    return reply?.status !== 503 && reply;
  });
  if (status >= 300) {
    throw new Error(`POST ${path} returned ${status}`);
  }
}

/**
 * Creates and submits notes in parallel before, during and after each of
 * `faultCount` calls to `causeFault`. Returns the ids of the notes.
 */
export async function writeNotesDuringFaults(agency, faultCount, causeFault) {
  const { dsp, client } = agency;
  const noteIds = [];
  let isWriting = true;

  async function writeNotes() {
    while (isWriting) {
      const note = { id: randomUUID(), clientId: client.id, body: 'Ana ran.' };
      await deliverWrite(dsp, '/case-notes', note);
      await deliverWrite(dsp, `/case-notes/${note.id}/submit`);
      noteIds.push(note.id);
    }
  }

  function waitForMoreNotes() {
    const expectedCount = noteIds.length + NOTES_PER_PHASE;
    return waitUntil(() => noteIds.length >= expectedCount);
  }

  async function injectFaults() {
    await waitForMoreNotes();
    for (let index = 0; index < faultCount; index += 1) {
      await causeFault();
      await waitForMoreNotes();
    }
  }

  await Promise.all([
    ...times(WRITER_COUNT, writeNotes),
    injectFaults().finally(() => {
      isWriting = false;
    }),
  ]);
  return noteIds;
}

/** Expects exactly the notes `noteIds`, each created once and submitted once. */
export async function expectNotesStoredOnce({ server, client }, noteIds) {
  const rows = await server.query(
    `SELECT note.id, status, count(entry.id)::int AS "auditEntryCount"
     FROM case_notes note LEFT JOIN audit_entries entry ON record_id = note.id
     WHERE note.client_id = $1 GROUP BY 1, 2 ORDER BY 1`,
    [client.id],
  );
  expect(rows).toEqual(
    noteIds
      .toSorted()
      .map(id => ({ id, status: 'submitted', auditEntryCount: 2 })),
  );
}
