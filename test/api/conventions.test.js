import { randomUUID } from 'node:crypto';
import { defineRoute } from '../../server/http/defineRoute.js';
import { createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { createDraftLog } from '../support/visits.js';

test('a route that declares no permission is refused', () => {
  expect(() => defineRoute({ method: 'GET', url: '/open' })).toThrow(
    'no permission',
  );
});

describeOnEachStore('API conventions', server => {
  let agency;
  beforeEach(async () => {
    agency = await createAgency(server);
  });

  test.each(['/clients', '/missing'])(
    "the reply to %s can't be cached, sniffed or run as a page",
    async path => {
      const { headers } = await agency.admin.get(path);
      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy':
          expect.stringContaining("default-src 'none'"),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('the browser app allows only its own scripts, and sends no referrer', async () => {
    const { headers } = await fetch(`${server.url}/app`, {
      redirect: 'manual',
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self'"),
      'referrer-policy': 'no-referrer',
    });
  });

  test('repeating a create with its id returns the same record', async () => {
    const client = { id: randomUUID(), displayName: 'Grace' };
    const first = await agency.admin.ok.post('/clients', client);
    expect(await agency.admin.ok.post('/clients', client)).toEqual(first);
  });

  test('a repeated Idempotency-Key changes nothing', async () => {
    const { dsp } = agency;
    const path = `/service-logs/${(await createDraftLog(agency)).id}`;
    const headers = { 'idempotency-key': randomUUID() };
    await dsp.ok.patch(path, { narrative: 'First' }, headers);
    await dsp.ok.patch(path, { narrative: 'Second' });
    const repeated = await dsp.ok.patch(path, { narrative: 'First' }, headers);
    expect(repeated.narrative).toBe('Second');
  });

  test('a write that is refused for its Idempotency-Key changes nothing', async () => {
    const { dsp } = agency;
    const log = await createDraftLog(agency, { narrative: 'First' });
    const path = `/service-logs/${log.id}`;
    const headers = { 'idempotency-key': 'k'.repeat(201) };
    const { status } = await dsp.patch(path, { narrative: 'Second' }, headers);
    expect([status, (await dsp.ok.get(path)).narrative]).toEqual([
      400,
      'First',
    ]);
  });

  test('the second edit of one field gets a 409 with the stored value', async () => {
    const path = `/clients/${agency.client.id}`;
    const base = { displayName: 'Ana Rivera' };
    await agency.admin.ok.patch(path, { displayName: 'Anita', base });
    const { status, body } = await agency.admin.patch(path, {
      displayName: 'Ana R.',
      base,
    });
    expect([status, body.current]).toEqual([409, { displayName: 'Anita' }]);
  });

  test('a NUL or half an emoji in text is cleaned, not refused', async () => {
    const displayName = 'Gra\u0000ce \ud83d';
    const client = await agency.admin.ok.post('/clients', { displayName });
    expect(client.displayName).toBe('Grace \ufffd');
  });

  test('a body over 1 MiB gets a 413 that names the limit', async () => {
    const displayName = 'x'.repeat(1024 * 1024);
    const { status, body } = await agency.admin.post('/clients', {
      displayName,
    });
    expect([status, body.message]).toEqual([
      413,
      'This is over the limit of 1 MB.',
    ]);
  });

  test('a malformed cursor gets a 400', async () => {
    const { body } = await agency.admin.get('/service-logs', {
      cursor: 'nonsense',
    });
    expect(body.code).toBe('invalid_cursor');
  });

  test('a malformed id gets a 404', async () => {
    expect((await agency.admin.get('/clients/42')).status).toBe(404);
  });

  test('errors follow Accept-Language', async () => {
    const { body } = await agency.admin.post(
      '/clients',
      {},
      { 'accept-language': 'es' },
    );
    expect(body.fields).toEqual({ displayName: 'Este dato es obligatorio.' });
  });

  test('the OpenAPI document describes request bodies', async () => {
    const { paths } = await agency.admin.ok.get('/openapi.json');
    const { schema } =
      paths['/shifts'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['clientId', 'clockInAt']);
  });
});
