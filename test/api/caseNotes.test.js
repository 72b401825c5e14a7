import { addDays, MINUTES_PER_DAY } from '../../rules/time.js';
import { addMember } from '../support/accounts.js';
import { addClient, createAgency, endCaseload } from '../support/agency.js';
import {
  createDraftNote,
  createSubmittedNote,
} from '../support/clientRecords.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { readPdfText } from '../support/readPdf.js';
import { getMinutesAgo } from '../support/visits.js';

describeOnEachStore('case notes', server => {
  let agency, admin, manager, dsp, colleague;

  beforeAll(async () => {
    agency = await createAgency(server);
    ({ admin, manager, dsp } = agency);
    colleague = await addMember(server, admin, {
      displayName: 'Luis Hernández',
      role: 'dsp',
    });
  });

  beforeEach(async () => {
    agency.client = await addClient(admin, [manager, dsp, colleague]);
  });

  const getReadStatus = async (user, note) =>
    (await user.get(`/case-notes/${note.id}`)).status;

  const listNoteIds = async query => {
    const { items } = await manager.ok.get('/case-notes', {
      clientId: agency.client.id,
      ...query,
    });
    return items.map(note => note.id);
  };

  test("a new note is today's draft, in its author's language", async () => {
    expect(await createDraftNote(agency)).toMatchObject({
      status: 'draft',
      type: 'case_note',
      authorId: dsp.id,
      serviceDate: agency.today,
      language: 'en',
      aiGenerated: false,
    });
  });

  test('a future service date is refused', async () => {
    const { status, body } = await dsp.post('/case-notes', {
      clientId: agency.client.id,
      serviceDate: addDays(agency.today, 2),
    });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['serviceDate']]);
  });

  test('a note from a device whose clock was ahead is dated today', async () => {
    const note = await createSubmittedNote(agency, {
      serviceDate: addDays(agency.today, 2),
      createdAt: getMinutesAgo(agency, -3 * MINUTES_PER_DAY),
    });
    expect(note).toMatchObject({
      status: 'submitted',
      serviceDate: agency.today,
    });
  });

  test('an edit with a future date keeps its text, and is dated today', async () => {
    const { id } = await createDraftNote(agency);
    expect(
      await dsp.ok.patch(`/case-notes/${id}`, {
        body: 'Rewritten',
        serviceDate: addDays(agency.today, 2),
      }),
    ).toMatchObject({ body: 'Rewritten', serviceDate: agency.today });
  });

  test("a draft is its author's alone", async () => {
    const note = await createDraftNote(agency);
    expect(await getReadStatus(admin, note)).toBe(404);
  });

  test("an empty note can't be submitted", async () => {
    const note = await createDraftNote(agency, { body: ' ' });
    const { status, body } = await dsp.post(`/case-notes/${note.id}/submit`);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['body']]);
  });

  test('aiGenerated stays true after an edit', async () => {
    const note = await createDraftNote(agency, { aiGenerated: true });
    expect(
      await dsp.ok.patch(`/case-notes/${note.id}`, {
        body: 'Rewritten',
        aiGenerated: false,
      }),
    ).toMatchObject({ body: 'Rewritten', aiGenerated: true });
  });

  test('the care team reads a submitted note', async () => {
    const note = await createSubmittedNote(agency);
    expect(await getReadStatus(colleague, note)).toBe(200);
  });

  test("another DSP can't read a generated summary", async () => {
    const note = await createSubmittedNote(agency, {
      type: 'progress_summary',
      aiGenerated: true,
    });
    expect(await getReadStatus(colleague, note)).toBe(404);
  });

  test('a returned note is hidden from other DSPs, but not from approvers', async () => {
    const note = await createSubmittedNote(agency);
    await manager.ok.post(`/case-notes/${note.id}/reject`, { reason: 'When?' });
    expect(await getReadStatus(colleague, note)).toBe(404);
    expect(await getReadStatus(manager, note)).toBe(200);
  });

  test('an approved note is read-only', async () => {
    const note = await createSubmittedNote(agency);
    await manager.ok.post(`/case-notes/${note.id}/approve`);
    const reply = await dsp.patch(`/case-notes/${note.id}`, { body: 'New' });
    expect(reply.status).toBe(409);
  });

  test("a manager can't approve their own note", async () => {
    const note = await createSubmittedNote({ ...agency, dsp: manager });
    const { body } = await manager.post(`/case-notes/${note.id}/approve`);
    expect(body.code).toBe('self_approval');
  });

  test("a manager can't approve their own note once a reviewer has corrected it", async () => {
    await addMember(server, admin, {
      displayName: 'Noor',
      role: 'case_manager',
    });
    const note = await createSubmittedNote({ ...agency, dsp: manager });
    const path = `/case-notes/${note.id}`;
    await admin.ok.post(`${path}/reject`, { reason: 'When?' });
    await admin.ok.patch(path, { language: 'es' });
    await manager.ok.post(`${path}/submit`);
    expect((await manager.post(`${path}/approve`)).body.code).toBe(
      'self_approval',
    );
  });

  test('a note for a client off the caseload is a 404', async () => {
    const unassignedClient = await addClient(admin, []);
    const reply = await dsp.post('/case-notes', {
      clientId: unassignedClient.id,
    });
    expect(reply.status).toBe(404);
  });

  test('a note from an outbox is kept after the caseload has ended', async () => {
    await endCaseload(agency, dsp, addDays(agency.today, -2));
    const createdAt = getMinutesAgo(agency, 90);
    const note = await createSubmittedNote(agency, { createdAt });
    expect(await manager.ok.get(`/case-notes/${note.id}`)).toMatchObject({
      status: 'submitted',
      createdAt,
    });
  });

  test('the list sorts by each of the three dates', async () => {
    const createNote = (serviceDate, createdAgo, submittedAgo) =>
      createSubmittedNote(agency, {
        serviceDate,
        createdAt: getMinutesAgo(agency, createdAgo),
        submittedAt: getMinutesAgo(agency, submittedAgo),
      });
    const latest = {
      serviceDate: await createNote('2026-03-03', 60, 30),
      createdAt: await createNote('2026-03-02', 40, 20),
      submittedAt: await createNote('2026-03-01', 50, 10),
    };
    for (const [sort, note] of Object.entries(latest)) {
      expect((await listNoteIds({ sort }))[0]).toBe(note.id);
    }
  });

  test('the list filters by staff', async () => {
    await createSubmittedNote(agency);
    const note = await createSubmittedNote({ ...agency, dsp: colleague });
    expect(await listNoteIds({ staffId: colleague.id })).toEqual([note.id]);
  });

  test('the PDF holds the text and the approver', async () => {
    const note = await createSubmittedNote(agency, { body: 'Comió muy bien.' });
    await manager.ok.post(`/case-notes/${note.id}/approve`);
    const pdf = await dsp.ok.get(`/case-notes/${note.id}/pdf`);
    expect(await readPdfText(pdf)).toMatch(
      /Approved by Daniel Okafor.*Comió muy bien\./,
    );
  });
});
