import pick from 'lodash/pick.js';
import { addClient, createAgency } from '../support/agency.js';
import { buildTimes, readX12Segments, setUpPayer } from '../support/billing.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { createApprovedLog } from '../support/visits.js';

const DATE = '2026-10-05';

describeOnEachStore('a corrected claim file', server => {
  let agency, admin, terms, path;
  const body = { reason: 'Wrong submitter ID.' };
  beforeEach(async () => {
    agency = await createAgency(server);
    ({ admin } = agency);
    terms = await setUpPayer(agency);
    const client = await addClient(admin, [agency.dsp, agency.manager], {
      ...pick(agency.client, 'dob', 'addresses', 'diagnosisCodes'),
      displayName: 'Ben Ortiz',
      firstName: 'Ben',
      lastName: 'Ortiz',
      medicaidId: '99887766',
    });
    await createApprovedLog(agency, buildTimes(DATE, 60));
    await createApprovedLog(
      { ...agency, client },
      buildTimes(DATE, 30, '13:00'),
    );
    const { id } = await admin.ok.post('/billing-cycles', {
      periodStart: DATE,
      periodEnd: DATE,
    });
    await admin.ok.post(`/billing-cycles/${id}/lock`);
    const cycle = await admin.ok.post(`/billing-cycles/${id}/export`);
    path = `/billing-files/${cycle.files.find(file => file.payerId).id}`;
  });

  const readSegments = async (filePath, names) =>
    (await readX12Segments(await admin.ok.get(filePath))).filter(segment =>
      names.includes(segment.name),
    );
  const replaceFile = async () =>
    `/billing-files/${(await admin.ok.post(`${path}/replace`, body)).id}`;

  test("has the payer's new ids and a new control number", async () => {
    await admin.ok.patch(`/payers/${terms.payerId}`, { submitterId: 'NEW1' });
    expect(await readSegments(await replaceFile(), ['GS'])).toMatchObject([
      { 2: 'NEW1', 6: '2' },
    ]);
    expect(await readSegments(path, ['GS'])).toMatchObject([
      { 2: 'SUB123', 6: '1' },
    ]);
  });

  test('keeps each claim and its id, though a client is renamed', async () => {
    await admin.ok.patch(`/clients/${agency.client.id}`, {
      displayName: 'Zoe Rivera',
    });
    const expected = await readSegments(path, ['CLM', 'SV1']);
    expect(expected).toHaveLength(4);
    expect(await readSegments(await replaceFile(), ['CLM', 'SV1'])).toEqual(
      expected,
    );
  });

  test('is issued once for two requests at once', async () => {
    const replies = await Promise.all([
      admin.post(`${path}/replace`, body),
      admin.post(`${path}/replace`, body),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
  });
});
