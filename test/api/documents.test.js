import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import times from 'lodash/times.js';
import { limits } from '../../rules/limits.js';
import { addMinutes } from '../../rules/time.js';
import { addGeneratedDocument } from '../../server/features/documents/addDocument.js';
import { createTaskRunner } from '../../server/features/documents/extraction/processPool.js';
import { toSafeFileName } from '../../server/features/documents/fileTypes.js';
import { addClient, createAgency } from '../support/agency.js';
import {
  describeOnEachStore,
  setUpServer,
} from '../support/describeOnEachStore.js';
import {
  addDocument,
  buildPdf,
  buildUpload,
  createBlankImage,
  createImagePage,
  drawScan,
  waitUntilRead,
} from '../support/documents.js';

const OCR_TIMEOUT_MS = 180000;
const SCAN_LINES = [
  'Serve soft foods that are cut into small pieces.',
  'Thicken every drink before serving the meal.',
  'Stay beside her until she has finished eating.',
];
const SPANISH_SCAN_LINES = [
  'Sirva los alimentos blandos y en trozos pequeños.',
  'Quédese a su lado hasta que termine de comer.',
  'Llame a la enfermera si el niño tiene tos en el baño.',
];

const planPdf = await buildPdf(['About Ana.', 'Ana takes lamotrigine.']);

const postUpload = (user, client, ...upload) =>
  user.post(`/clients/${client.id}/documents`, buildUpload(...upload));

async function readPageShape(user, document) {
  const pdf = await user.ok.get(`/documents/${document.id}/pdf`);
  const [, width, height] = pdf
    .toString('latin1')
    .match(/MediaBox \[0 0 (\S+) (\S+)]/);
  return Number(width) > Number(height) ? 'landscape' : 'portrait';
}

describeOnEachStore('documents', server => {
  let agency, manager, dsp, client;
  beforeAll(async () => {
    agency = await createAgency(server);
    ({ manager, dsp } = agency);
  });
  beforeEach(async () => {
    client = await addClient(agency.admin, [manager, dsp]);
  });

  const addPlan = (...options) =>
    addDocument({ manager, client }, planPdf, ...options);

  const listNames = async (user, query) =>
    (await user.ok.get(`/clients/${client.id}/documents`, query)).items.map(
      document => document.fileName,
    );

  async function fillWithDocuments(count) {
    const { id, extractedText, clientName, uploaderName, ...values } =
      await addPlan();
    await server.runtime.transact(manager.orgId, ({ store }) =>
      store.documents.insertMany(times(count - 1, () => values)),
    );
    return id;
  }

  test("a PDF's pages are extracted", async () => {
    expect(await addPlan()).toMatchObject({
      mimeType: 'application/pdf',
      pages: 2,
      textStatus: 'ready',
      extractedText: 'About Ana.\n\fAna takes lamotrigine.',
      uploadedBy: manager.id,
    });
  });

  test('a download is the uploaded file', async () => {
    const { id } = await addPlan();
    expect(planPdf.equals(await dsp.ok.get(`/documents/${id}/file`))).toBe(
      true,
    );
  });

  test.each(['file', 'pdf'])('a download of /%s is audited', async form => {
    const { id } = await addPlan();
    await dsp.ok.get(`/documents/${id}/${form}`);
    const { items } = await agency.admin.ok.get('/audit');
    expect(items[0]).toMatchObject({
      action: 'document.download',
      recordId: id,
      clientId: client.id,
      staffId: dsp.id,
    });
  });

  test("the stored bytes aren't the plain file", async () => {
    const { storagePath } = await addPlan();
    expect((await server.parts.files.read(storagePath)).includes('%PDF')).toBe(
      false,
    );
  });

  test('a name with a path stays readable, and the file stays in its directory', async () => {
    expect(await addPlan("../José's plan.pdf")).toMatchObject({
      fileName: "José's plan.pdf",
      storagePath: expect.stringMatching(`^${manager.orgId}/[0-9a-f-]{36}$`),
    });
  });

  test('a 21 MB file gets 413', async () => {
    const bytes = Buffer.concat([planPdf], 21 * 2 ** 20);
    expect((await postUpload(manager, client, bytes)).status).toBe(413);
  });

  test('a file one byte over the limit gets 413', async () => {
    const bytes = Buffer.concat([planPdf], limits.uploadBytes + 1);
    expect((await postUpload(manager, client, bytes)).status).toBe(413);
  });

  test.each([
    ['a web page', '<!doctype html><script>alert(1)</script>'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['an empty file', ''],
  ])('%s named .pdf gets 415', async (name, content) => {
    expect((await postUpload(manager, client, content)).status).toBe(415);
  });

  test('an upload with no file gets 400', async () => {
    const reply = await manager.post(
      `/clients/${client.id}/documents`,
      new FormData(),
    );
    expect(reply.status).toBe(400);
  });

  test('the 201st file is refused, even when two arrive at once', async () => {
    await fillWithDocuments(199);
    const fileCount = server.parts.files.contents.size;
    const replies = await Promise.all(
      [manager, dsp].map(user => postUpload(user, client, planPdf)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
    expect(server.parts.files.contents.size).toBe(fileCount + 1);
  });

  test('voiding a document makes room for another', async () => {
    const id = await fillWithDocuments(200);
    await manager.ok.post(`/documents/${id}/void`, { reason: 'Misfiled' });
    expect((await postUpload(manager, client, planPdf)).status).toBe(201);
  });

  test('a generated PDF is added to a client who has 200 documents', async () => {
    await fillWithDocuments(200);
    const document = await server.runtime.transact(manager.orgId, context =>
      addGeneratedDocument(
        { ...context, organization: { timezone: 'UTC' } },
        { clientId: client.id, fileName: 'Consent 2026/27', bytes: planPdf },
      ),
    );
    expect(await waitUntilRead(manager, document)).toMatchObject({
      fileName: 'Consent 2026-27.pdf',
      pages: 2,
    });
  });

  test('the list is searched by name, ignoring accents', async () => {
    await addPlan('Evaluación.pdf');
    await addPlan('Plan.pdf');
    expect(await listNames(dsp, { q: 'evaluacion' })).toEqual([
      'Evaluación.pdf',
    ]);
  });

  test('a restricted document is listed for managers only', async () => {
    await addPlan('Court order.pdf', { restricted: true });
    expect(await listNames(manager)).toEqual(['Court order.pdf']);
    expect(await listNames(dsp)).toEqual([]);
  });

  test("a DSP can't download a document once it is restricted", async () => {
    const { id } = await addPlan();
    await manager.ok.patch(`/documents/${id}`, { restricted: true });
    expect((await dsp.get(`/documents/${id}/file`)).status).toBe(404);
  });

  test('a voided document stays readable to managers only', async () => {
    const { id } = await addPlan();
    await manager.ok.post(`/documents/${id}/void`, { reason: 'Wrong client' });
    expect((await manager.ok.get(`/documents/${id}`)).voidReason).toBe(
      'Wrong client',
    );
    expect((await dsp.get(`/documents/${id}`)).status).toBe(404);
  });

  test("a DSP can't void a document", async () => {
    const { id } = await addPlan();
    const reply = await dsp.post(`/documents/${id}/void`, { reason: 'Old' });
    expect(reply.status).toBe(403);
  });

  test('a full file store gives a clear error, and leaves nothing behind', async () => {
    const { files } = server.parts;
    const fileCount = files.contents.size;
    // An image is stored as two files, and there is room for one.
    server.parts.files = {
      ...files,
      async write(...args) {
        if (files.contents.size > fileCount) {
          throw Object.assign(new Error('No space'), { code: 'ENOSPC' });
        }
        await files.write(...args);
      },
    };
    const image = await createBlankImage(40, 40).png().toBuffer();
    const reply = await postUpload(manager, client, image);
    server.parts.files = files;
    expect(reply).toMatchObject({
      status: 503,
      body: { code: 'file_store_full' },
    });
    expect(files.contents.size).toBe(fileCount);
    expect(await listNames(manager)).toEqual([]);
  });

  test('the file of an interrupted upload is removed by an upload an hour later', async () => {
    const { files, clock } = server.parts;
    const { storagePath } = await addPlan();
    let interruptedPath;
    server.parts.files = {
      ...files,
      async write(...args) {
        [interruptedPath] = args;
        await files.write(...args);
        throw new Error('Interrupted after the write');
      },
    };
    clock.setTime(addMinutes(clock.now(), -61));
    await postUpload(manager, client, planPdf);
    clock.reset();
    server.parts.files = files;
    await addPlan();
    expect(
      [interruptedPath, storagePath].filter(path => files.contents.has(path)),
    ).toEqual([storagePath]);
  });

  test('an upload that is repeated with its id is stored once', async () => {
    const fields = { id: randomUUID() };
    await addPlan('plan.pdf', fields);
    await addPlan('plan.pdf', fields);
    expect(await listNames(manager)).toEqual(['plan.pdf']);
  });

  test(
    'a sideways photo is read, and shown upright',
    async () => {
      const photo = await drawScan(SCAN_LINES).rotate(90).jpeg().toBuffer();
      const document = await addDocument({ manager, client }, photo);
      expect(document.extractedText).toContain(SCAN_LINES[0]);
      expect(await readPageShape(manager, document)).toBe('portrait');
    },
    OCR_TIMEOUT_MS,
  );
});

describe('extraction', () => {
  const server = setUpServer({ store: 'memory' });
  let agency;
  beforeAll(async () => {
    agency = await createAgency(server);
  });

  test('filled form fields are part of the text', async () => {
    const form = await buildPdf([
      pdf =>
        pdf
          .initForm()
          .formText('Guardian', 72, 72, 200, 20, { value: 'Carmen' }),
    ]);
    expect((await addDocument(agency, form)).extractedText).toBe(
      'Guardian: Carmen',
    );
  });

  test(
    'an upside-down scan under a fax header is read in Spanish',
    async () => {
      const image = await drawScan(SPANISH_SCAN_LINES)
        .rotate(180)
        .jpeg()
        .toBuffer();
      const scan = await buildPdf([
        pdf => createImagePage(image)(pdf).text('FAX 0110', 20, 20),
      ]);
      const { extractedText } = await addDocument(agency, scan);
      expect(extractedText.split(/\n+/)).toEqual(
        expect.arrayContaining(['FAX 0110', ...SPANISH_SCAN_LINES]),
      );
    },
    OCR_TIMEOUT_MS,
  );

  test("a photo's orientation tag is applied", async () => {
    const photo = await createBlankImage(60, 40)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { body } = await postUpload(agency.dsp, agency.client, photo);
    expect(await readPageShape(agency.dsp, body)).toBe('portrait');
  });

  test('a locked PDF is kept, and says so', async () => {
    const locked = await buildPdf(['Secret'], { userPassword: 'open' });
    expect(await addDocument(agency, locked)).toMatchObject({
      textStatus: 'unreadable',
      textProblem: 'locked',
    });
  });

  test('a damaged PDF is kept, and says so', async () => {
    expect(await addDocument(agency, planPdf.subarray(0, 60))).toMatchObject({
      textStatus: 'unreadable',
      textProblem: 'damaged',
    });
  });

  test('a PDF of 1,001 pages gets 413', async () => {
    const longPdf = await buildPdf(times(1001, String));
    expect(await postUpload(agency.dsp, agency.client, longPdf)).toMatchObject({
      status: 413,
      body: { message: 'This is over the limit of 1,000 pages.' },
    });
  });

  test('a small file that unpacks to 121 megapixels gets 413', async () => {
    const image = await createBlankImage(11000, 11000)
      .toColorspace('b-w')
      .png()
      .toBuffer();
    expect(await postUpload(agency.dsp, agency.client, image)).toMatchObject({
      status: 413,
      body: { code: 'too_many_pixels' },
    });
  });

  test('a task is stopped at its memory limit', async () => {
    const runTask = createTaskRunner({
      timeoutMs: 60000,
      memoryLimitBytes: 200 * 2 ** 20,
    });
    // A progressive JPEG is decoded whole, at six bytes a pixel.
    const convertSquare = async side =>
      runTask('convertImage', {
        mimeType: 'image/jpeg',
        bytes: await createBlankImage(side, side)
          .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
          .toBuffer(),
      });
    expect(await convertSquare(7000)).toEqual({ problem: 'too_complex' });
    expect(await convertSquare(70)).toMatchObject({ pageCount: 1 });
  });

  test('a task is stopped at its timeout', async () => {
    const runTask = createTaskRunner({
      timeoutMs: 1,
      memoryLimitBytes: 2 ** 30,
    });
    expect(await runTask('countPages', { bytes: planPdf })).toEqual({
      problem: 'too_complex',
    });
  });
});

test('any name becomes a bounded file name of the detected type', () => {
  const names = fc.string({
    unit: fc.oneof(
      fc.constantFrom('/', '\\', '.', '\n'),
      fc.string({ unit: 'binary' }),
    ),
    size: 'medium',
  });
  fc.assert(
    fc.property(names, name => {
      const fileName = toSafeFileName(name, 'application/pdf');
      expect(fileName).toMatch(/^[^/\\\p{Cc}]+\.pdf$/iu);
      expect(fileName.length).toBeLessThanOrEqual(limits.nameLength);
    }),
  );
});
