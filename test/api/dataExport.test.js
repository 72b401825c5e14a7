import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { strFromU8, unzipSync } from 'fflate';
import { allPermissions } from '../../rules/permissions.js';
import { createZipStream } from '../../server/features/dataExport/createZipStream.js';
import {
  fileFields,
  listExportedTables,
  parentKeys,
} from '../../server/features/dataExport/exportedTables.js';
import { getEmptyScope } from '../../server/store/scopes.js';
import { TEST_SECRET } from '../standIns/aggregatorServer.js';
import { addMember } from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { setUpAggregator } from '../support/aggregators.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { addDocument, buildPdf } from '../support/documents.js';
import { createSubmittedLog } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';

async function downloadArchive(admin) {
  const response = await fetch((await admin.ok.post('/exports')).url);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

const readRecords = (archive, tableName) =>
  strFromU8(archive[`records/${tableName}.jsonl`])
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));

const readManifest = archive => JSON.parse(strFromU8(archive['manifest.json']));

function defineExportTests(server) {
  let agency, otherAgency, pdf, document, archive, archiveText;

  beforeAll(async () => {
    agency = await createAgency(server);
    otherAgency = await createAgency(server);
    const { admin, dsp, client } = agency;
    const clientId = client.id;
    pdf = await buildPdf(['Ana takes lamotrigine every morning with food.']);
    document = await addDocument(agency, pdf);
    await setUpAggregator(admin);
    await createSubmittedLog(agency, { narrative: 'Ana baked bread.' });
    await dsp.ok.post('/case-notes', {
      clientId,
      body: 'An unfinished thought',
    });
    await dsp.ok.post('/ai/ask', { clientId, question: 'Any allergies?' });
    archive = await downloadArchive(admin);
    archiveText = Buffer.concat(Object.values(archive)).toString();
  });
  afterEach(() => {
    server.parts.files.read = async storagePath =>
      server.parts.files.contents.get(storagePath);
  });

  const addAdmin = () =>
    addMember(server, agency.admin, { displayName: 'Omar', role: 'admin' });

  test('holds the records, decrypted', () => {
    expect(readRecords(archive, 'serviceLogs')).toMatchObject([
      { narrative: 'Ana baked bread.' },
    ]);
  });

  test('holds the rows that are read through a parent record', () => {
    expect(readRecords(archive, 'documentPages')).toMatchObject([
      { documentId: document.id, page: 1 },
    ]);
  });

  test("holds each file as uploaded, under its record's id", () => {
    const bytes = archive[`files/documents/${document.id}.pdf`];
    expect(pdf.equals(bytes)).toBe(true);
  });

  test('counts its contents in the manifest', () => {
    expect(readManifest(archive)).toMatchObject({
      recordCounts: { staff: 3, clients: 1 },
      fileCount: 1,
      unreadableFiles: [],
    });
  });

  test.each([
    ["the aggregator's password", TEST_SECRET],
    ['password hashes', '$argon2'],
    ['link tokens', 'tokenHash'],
    ["another person's draft", 'An unfinished thought'],
    ["another person's question", 'Any allergies?'],
  ])('omits %s', (name, text) => {
    expect(archiveText.includes(text)).toBe(false);
  });

  test('omits other organizations', () => {
    expect(archiveText.includes(otherAgency.admin.orgId)).toBe(false);
  });

  test('omits an incident that involves the admin, and its audit entries', async () => {
    const { admin, dsp, client } = agency;
    const incident = await dsp.ok.post('/incidents', {
      clientId: client.id,
      involvedStaff: [{ id: admin.id, displayName: admin.displayName }],
    });
    const entries = Object.values(await downloadArchive(admin));
    expect(Buffer.concat(entries).includes(incident.id)).toBe(false);
  });

  test('every table that has no scope is internal or has a parent', () => {
    const tables = listExportedTables(server.runtime).filter(
      ({ name, scope }) => scope === getEmptyScope && !parentKeys[name],
    );
    expect(tables.map(table => table.name)).toEqual([]);
  });

  test('every table that has a storage path exports its files', () => {
    const tables = listExportedTables(server.runtime).filter(({ columns }) =>
      Object.keys(columns).some(field => field.endsWith('Path')),
    );
    expect(tables.map(table => table.name).sort()).toEqual(
      Object.keys(fileFields).sort(),
    );
  });

  test('names an unreadable file in the manifest', async () => {
    server.parts.files.read = async () => Buffer.from('damaged');
    const manifest = readManifest(await downloadArchive(agency.admin));
    expect(manifest.unreadableFiles).toEqual([`documents/${document.id}`]);
  });

  test('a link works once', async () => {
    const { url } = await agency.admin.ok.post('/exports');
    await (await fetch(url)).arrayBuffer();
    expect((await fetch(url)).status).toBe(400);
  });

  test('a download fails once its admin is deactivated', async () => {
    const admin = await addAdmin();
    const { read } = server.parts.files;
    server.parts.files.read = async storagePath => {
      await agency.admin.ok.patch(`/staff/${admin.id}`, { active: false });
      return read(storagePath);
    };
    await expect(downloadArchive(admin)).rejects.toThrow('terminated');
  });

  test('is refused to an admin who lacks a permission', async () => {
    const admin = await addAdmin();
    await agency.admin.ok.patch(`/staff/${admin.id}`, {
      permissions: allPermissions.filter(name => name !== 'billing-manage'),
    });
    expect((await admin.post('/exports')).status).toBe(403);
  });

  test('is refused to a case manager who has every permission', async () => {
    const { admin, manager } = otherAgency;
    await admin.ok.patch(`/staff/${manager.id}`, {
      permissions: allPermissions,
    });
    expect((await manager.post('/exports')).status).toBe(403);
  });
}

describeOnEachStore('the export of all data', defineExportTests, {
  settings: { logLevel: 'silent' },
});

describe('a ZIP stream that nobody reads', () => {
  let source, stream;

  async function* generateEndlessEntries() {
    try {
      while (true) {
        source.entryCount += 1;
        const chunks = [Buffer.alloc(2 ** 20)];
        yield { name: `${source.entryCount}.bin`, chunks, compress: false };
      }
    } finally {
      source.isClosed = true;
    }
  }

  beforeEach(async () => {
    source = { entryCount: 0, isClosed: false };
    stream = createZipStream(generateEndlessEntries());
    await once(stream, 'readable');
  });

  test('stops reading its entries', async () => {
    await sleep(200);
    expect(source.entryCount).toBeLessThan(5);
  });

  test('closes its entries when it is destroyed', async () => {
    stream.destroy();
    expect(await waitUntil(() => source.isClosed)).toBe(true);
  });
});
