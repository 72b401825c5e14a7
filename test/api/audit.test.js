import Papa from 'papaparse';
import { addDays } from '../../rules/time.js';
import { createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';

describeOnEachStore('the audit trail', server => {
  let admin, dsp, client, today;

  const listActions = async query =>
    (await admin.ok.get('/audit', query)).items.map(item => item.action);

  beforeEach(async () => {
    ({ admin, dsp, client, today } = await createAgency(server));
    await dsp.ok.get(`/clients/${client.id}`);
  });

  test('filters by person and client', async () => {
    expect(await listActions({ staffId: dsp.id, clientId: client.id })).toEqual(
      ['client.open'],
    );
  });

  test('hides who reported an incident from the admin whom it involves', async () => {
    await dsp.ok.post('/incidents', {
      clientId: client.id,
      involvedStaff: [{ id: admin.id, displayName: admin.displayName }],
    });
    expect(await listActions({ staffId: dsp.id })).toEqual([
      'client.open',
      'auth.signIn',
    ]);
  });

  test('filters by action', async () => {
    expect(await listActions({ action: 'caseload.create' })).toEqual([
      'caseload.create',
      'caseload.create',
    ]);
  });

  test('filters by date', async () => {
    expect(await listActions({ from: addDays(today, 2) })).toEqual([]);
  });

  test("describes actions in the reader's language", async () => {
    const { items } = await admin.ok.get(
      '/audit/actions',
      { q: 'dio de baja' },
      { 'accept-language': 'es' },
    );
    expect(items).toEqual([
      { id: 'client.discharge', description: 'Dio de baja a un cliente' },
    ]);
  });

  test('exports what the filters select', async () => {
    const csv = await admin.ok.get('/audit/export', {
      action: 'client.open',
    });
    expect(
      Papa.parse(csv.toString().trim(), { header: true }).data,
    ).toMatchObject([
      {
        Person: 'Maya Thompson',
        Action: "Opened a client's record",
        Client: 'Ana Rivera',
      },
    ]);
  });

  test('records its own export', async () => {
    await admin.ok.get('/audit/export');
    expect(await listActions({ limit: 1 })).toEqual(['audit.export']);
  });
});
