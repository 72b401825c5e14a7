import { createSmtpMailer } from '../../server/adapters/smtpMailer.js';
import {
  addMember,
  createEmail,
  setUpOrganization,
  takeMail,
} from '../support/accounts.js';
import { addClient } from '../support/agency.js';
import { createSubmittedIncident } from '../support/clientRecords.js';
import { createInstallation } from '../support/installation.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

describe('starting the real server', () => {
  let installation;

  beforeAll(async () => {
    installation = await createInstallation();
  });
  afterAll(() => installation.remove());

  /** Returns the exit code, and the first word of each printed line. */
  async function startWith(overrides) {
    const { exitCode, output } = await installation.runScript(
      'server',
      [],
      overrides,
    );
    return { exitCode, names: output.match(/^\w+/gm) };
  }

  test('names each missing setting', async () => {
    const names = [
      'DATABASE_URL',
      'DATA_KEY',
      'PUBLIC_URL',
      'FILES_DIR',
      'SMTP_URL',
      'MAIL_FROM',
    ];
    const overrides = Object.fromEntries(names.map(name => [name, undefined]));
    expect(await startWith(overrides)).toEqual({ exitCode: 1, names });
  });

  test('names each malformed setting', async () => {
    const overrides = {
      DATA_KEY: 'c2hvcnQ=',
      PORT: 'eighty',
      SMTP_URL: 'mail',
    };
    expect(await startWith(overrides)).toEqual({
      exitCode: 1,
      names: Object.keys(overrides),
    });
  });

  test("names a database that doesn't exist", async () => {
    const DATABASE_URL = `${installation.settings.DATABASE_URL}_missing`;
    expect(await startWith({ DATABASE_URL })).toEqual({
      exitCode: 1,
      names: ['DATABASE_URL'],
    });
  });
});

describe('mail over SMTP', () => {
  let smtp, server, admin;

  beforeAll(async () => {
    smtp = await startSmtpServer();
    const mailer = createSmtpMailer({
      smtpUrl: smtp.url,
      mailFrom: 'kithline@agency.example',
    });
    server = await startTestServer({
      store: 'postgres',
      parts: { mailer: { ...mailer, messages: smtp.messages } },
      settings: { logLevel: 'silent' },
    });
  });
  beforeEach(async () => {
    smtp.isRefusing = false;
    admin = await setUpOrganization(server, {
      name: 'Casa Peña',
      timezone: 'UTC',
      admin: { displayName: 'Ruth' },
    });
  });
  afterAll(async () => {
    await server.stop();
    await smtp.stop();
  });

  const invite = values =>
    admin.ok.post('/staff', {
      displayName: 'Luis Hernández',
      email: createEmail(),
      role: 'dsp',
      ...values,
    });

  async function createFailedMail() {
    smtp.isRefusing = true;
    await invite();
    return waitUntil(
      async () => (await admin.ok.get('/mails/failed')).items[0],
    );
  }

  test("an invitation arrives in the reader's language", async () => {
    const { email } = await invite({ language: 'es' });
    expect((await takeMail(server, email)).text).toMatch(
      /^Hola,? Luis Hernández[^]*Casa Peña/,
    );
  });

  test('a name with line breaks adds no recipient', async () => {
    const { email } = await invite({
      displayName: 'Luis\r\nBcc: eve@agency.example',
    });
    expect((await takeMail(server, email)).to.name).toContain(
      'Bcc: eve@agency.example',
    );
  });

  test("a refused mail is listed with the mail server's answer", async () => {
    expect(await createFailedMail()).toMatchObject({
      template: 'invitation',
      lastError: expect.stringContaining('Mailbox unavailable'),
    });
  });

  test('a refused mail is counted on the dashboard', async () => {
    await createFailedMail();
    expect(await admin.ok.get('/counters', { names: 'failedMails' })).toEqual({
      failedMails: 1,
    });
  });

  test('a refused mail is retried by itself', async () => {
    const { recipient } = await createFailedMail();
    smtp.isRefusing = false;
    expect((await takeMail(server, recipient)).subject).toBe(
      'Join Casa Peña on Kithline',
    );
  });

  test('sending again delivers a refused mail', async () => {
    const { id, recipient } = await createFailedMail();
    smtp.isRefusing = false;
    await admin.ok.post(`/mails/${id}/retry`);
    await takeMail(server, recipient);
    expect((await admin.ok.get('/mails/failed')).items).toEqual([]);
  });

  test('a corrected address cancels the refused invitation', async () => {
    const { recipient } = await createFailedMail();
    const { items } = await admin.ok.get('/staff');
    const { id } = items.find(({ email }) => email === recipient);
    smtp.isRefusing = false;
    await admin.ok.patch(`/staff/${id}`, { email: createEmail() });
    expect((await admin.ok.get('/mails/failed')).items).toEqual([]);
  });

  test("a cancelled mail can't be sent again", async () => {
    const { id } = await createFailedMail();
    await admin.ok.post(`/mails/${id}/cancel`);
    expect((await admin.post(`/mails/${id}/retry`)).body.code).toBe(
      'mail_not_failed',
    );
  });

  test('only an admin sees failed mail other than invitations', async () => {
    const clerk = await addMember(server, admin, {
      displayName: 'Clerk',
      role: 'dsp',
    });
    await admin.ok.patch(`/staff/${clerk.id}`, {
      permissions: ['staff-manage'],
    });
    smtp.isRefusing = true;
    await admin.ok.post('/auth/forgot-password', { email: admin.email });
    await waitUntil(async () => (await admin.ok.get('/mails/failed')).items[0]);
    expect((await clerk.ok.get('/mails/failed')).items).toEqual([]);
  });

  test("an admin doesn't see the failed alert of an incident that involves them", async () => {
    const involved = await addMember(server, admin, {
      displayName: 'Noor',
      role: 'admin',
    });
    const client = await addClient(admin, []);
    smtp.isRefusing = true;
    await createSubmittedIncident(
      { server, dsp: admin, client },
      {
        severity: 'high',
        involvedStaff: [{ id: involved.id, displayName: 'Noor' }],
      },
    );
    await waitUntil(async () => (await admin.ok.get('/mails/failed')).items[0]);
    expect((await involved.ok.get('/mails/failed')).items).toEqual([]);
  });
});
