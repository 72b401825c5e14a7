import {
  buildError,
  buildRawReply,
  buildReply,
  CONTEXT_OVERFLOW,
  NO_REPLY,
} from '../standIns/modelServer.js';
import {
  ENGLISH_NOTE,
  setUpAssistant,
  SPANISH_NOTE,
} from '../support/assistant.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { createDraftLog } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';

const bareIncident = {
  narrative: 'Ana slipped on the wet floor and fell.',
  type: null,
  severity: null,
  date: null,
  time: null,
  location: '',
  peopleInvolved: '',
  followUp: '',
};

describeOnEachStore('the assistant', server => {
  const fixture = setUpAssistant(server);
  const { modelServer, connectModel, scriptModel, post, submitNote } = fixture;
  let agency, manager, dsp, client;
  beforeEach(() => {
    ({ agency, manager, dsp, client } = fixture);
  });

  describe('Compose', () => {
    const generate = values =>
      post(dsp, 'draft', {
        type: 'case_note',
        prompt: 'made lunch, proud',
        ...values,
      });
    const listNotes = async () =>
      (await dsp.ok.get('/case-notes', { clientId: client.id })).items;
    const englishReply = buildReply({ text: ENGLISH_NOTE });
    const spanishReply = buildReply({ text: SPANISH_NOTE });

    test('a draft is saved at once, in the language asked for', async () => {
      scriptModel(spanishReply);
      const { body } = await generate({ language: 'es' });
      expect(await dsp.ok.get(`/case-notes/${body.id}`)).toMatchObject({
        body: SPANISH_NOTE,
        language: 'es',
        status: 'draft',
        aiGenerated: true,
      });
    });

    test('the request has the key, the model and a nested JSON schema', async () => {
      scriptModel(englishReply);
      await generate();
      expect(modelServer.requests[0]).toMatchObject({
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer test-key' },
        body: {
          model: 'local-model',
          response_format: { json_schema: { schema: { required: ['text'] } } },
        },
      });
    });

    test('generating again updates the same draft', async () => {
      scriptModel(englishReply, spanishReply);
      const { id } = (await generate()).body;
      await generate({ id, language: 'es' });
      expect(await listNotes()).toMatchObject([{ id, language: 'es' }]);
    });

    test('aiGenerated stays true after an edit', async () => {
      scriptModel(englishReply);
      const { id } = (await generate()).body;
      const edited = await dsp.ok.patch(`/case-notes/${id}`, {
        body: 'Mine.',
        aiGenerated: false,
      });
      expect(edited.aiGenerated).toBe(true);
    });

    test("a submitted note can't be generated again", async () => {
      scriptModel(englishReply);
      const { id } = await submitNote('Final.');
      expect((await generate({ id })).status).toBe(409);
    });

    test("a colleague's draft can't be overwritten", async () => {
      scriptModel(englishReply);
      const { id } = await manager.ok.post('/case-notes', {
        clientId: client.id,
        body: 'Mine.',
      });
      await generate({ id });
      expect((await manager.ok.get(`/case-notes/${id}`)).body).toBe('Mine.');
    });

    test('invented details are kept with the draft, for the writer to check', async () => {
      scriptModel(
        buildReply({
          text: 'Ana made her own lunch, and then Dr. Patel gave her 5 mg at 3:30 PM.',
        }),
      );
      const { id } = (await generate()).body;
      const { items } = await dsp.ok.get('/ai/generations', { recordId: id });
      expect(items[0].unsupportedDetails).toEqual([
        '5 mg',
        '3:30 PM',
        'Dr. Patel',
      ]);
    });

    test('deleting a draft deletes its prompt', async () => {
      scriptModel(englishReply);
      const { id } = (await generate()).body;
      await dsp.ok.delete(`/case-notes/${id}`);
      expect(
        (await dsp.ok.get('/ai/generations', { recordId: id })).items,
      ).toEqual([]);
    });

    test("the client's identifiers don't reach the model, even from the prompt", async () => {
      scriptModel(englishReply);
      await generate({
        clientId: agency.client.id,
        prompt: 'Ana RIVERA, born 4/12/1990, id 100000000001, of 22 Oak Avenue',
      });
      expect(JSON.stringify(modelServer.requests[0].body)).not.toMatch(
        /rivera|1990|100000000001|Oak/i,
      );
    });

    test("an incident's fields are filled, and unanswered ones stay empty", async () => {
      const fields = {
        narrative: 'Ana slipped on the wet floor and fell in the kitchen.',
        type: 'fall',
        location: 'kitchen',
        severity: null,
        peopleInvolved: '',
        followUp: '',
      };
      scriptModel(buildReply({ ...fields, date: '2026-07-01', time: '15:00' }));
      const { body } = await generate({
        type: 'incident',
        prompt: 'fell in kitchen 3pm on 7/1/2026',
      });
      expect(body).toMatchObject({
        ...fields,
        occurredAt: '2026-07-01T19:00:00.000Z',
        unsupportedDetails: [],
      });
    });

    test("generating an incident again keeps the fields that the prompt doesn't answer", async () => {
      scriptModel(buildReply(bareIncident), buildReply(bareIncident));
      const { id } = (await generate({ type: 'incident' })).body;
      const enteredFields = {
        severity: 'high',
        occurredAt: '2026-07-01T19:00:00.000Z',
        followUp: 'Called the nurse.',
      };
      await dsp.ok.patch(`/incidents/${id}`, enteredFields);
      expect((await generate({ type: 'incident', id })).body).toMatchObject(
        enteredFields,
      );
    });

    test("an incident's invented time stays pointed out after a second prompt", async () => {
      scriptModel(
        buildReply({ ...bareIncident, date: '2026-07-01', time: '15:00' }),
        buildReply(bareIncident),
      );
      const { id } = (await generate({ type: 'incident' })).body;
      const { body } = await generate({ type: 'incident', id });
      expect(body.unsupportedDetails).toEqual(['7/1/2026', '15:00']);
    });

    test("a log's narrative is drafted from its shift's activities", async () => {
      const log = await createDraftLog({ ...agency, client });
      await dsp.ok.post(`/shifts/${log.shiftId}/activities`, {
        type: 'meal',
        note: 'Made soup',
      });
      scriptModel(englishReply);
      const { body } = await generate({
        type: 'service_log',
        id: log.id,
        prompt: '',
      });
      expect(modelServer.requests[0].data.activities).toMatchObject([
        { activity: 'Meal', note: 'Made soup' },
      ]);
      expect(body).toMatchObject({
        id: log.id,
        narrative: ENGLISH_NOTE,
        aiGenerated: true,
      });
    });

    test("with no model, drafting says that it isn't set up", async () => {
      expect(await generate()).toMatchObject({
        status: 503,
        body: { code: 'model_not_set_up' },
      });
    });

    const passingFailures = [
      ['429', buildError(429, 'rate_limit'), 'model_busy'],
      [
        '503',
        buildError(503, 'unavailable_error', 'Loading model'),
        'model_busy',
      ],
      ['broken JSON', buildRawReply('{"text": "Ana'), 'model_invalid_reply'],
      ['the wrong language', spanishReply, 'model_wrong_language'],
    ];

    test.each(passingFailures)(
      'one reply with %s is retried',
      async (name, failure) => {
        scriptModel(failure, englishReply);
        expect((await generate()).body.body).toBe(ENGLISH_NOTE);
      },
    );

    test.each([
      ...passingFailures,
      [
        'a cut-off text',
        buildRawReply('{"text": "Ana"}', 'length'),
        'model_cut_off',
      ],
      ['a context overflow', CONTEXT_OVERFLOW, 'model_overflow'],
      ['401', buildError(401, 'authentication_error'), 'model_refused'],
    ])(
      'replies that all have %s save nothing, and say why',
      async (name, failure, code) => {
        scriptModel(failure);
        expect(await generate()).toMatchObject({ status: 503, body: { code } });
        expect(await listNotes()).toEqual([]);
      },
    );

    test('a slow model times out', async () => {
      modelServer.script(NO_REPLY);
      connectModel({ defaultTimeoutMs: 50 });
      expect((await generate()).body.code).toBe('model_timeout');
    });

    test('cancelling stops the request to the model', async () => {
      scriptModel(NO_REPLY);
      const controller = new AbortController();
      const pendingReply = fetch(`${server.url}/ai/draft`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${dsp.session.accessToken}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ clientId: client.id, prompt: 'cancel me' }),
        signal: controller.signal,
      });
      const modelRequest = await waitUntil(() =>
        modelServer.requests.find(({ data }) => data.prompt === 'cancel me'),
      );
      controller.abort();
      await expect(pendingReply).rejects.toMatchObject({ name: 'AbortError' });
      expect(await waitUntil(() => modelRequest.isClosed)).toBe(true);
    });
  });
});
