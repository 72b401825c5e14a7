import times from 'lodash/times.js';
import { addDays } from '../../rules/time.js';
import {
  buildError,
  buildReply,
  CONTEXT_OVERFLOW,
} from '../standIns/modelServer.js';
import {
  ENGLISH_NOTE,
  setUpAssistant,
  SPANISH_NOTE,
} from '../support/assistant.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';

describeOnEachStore('the assistant', server => {
  const fixture = setUpAssistant(server);
  const { scriptModel, post, submitNote } = fixture;
  let agency, manager, dsp, client;
  beforeEach(() => {
    ({ agency, manager, dsp, client } = fixture);
  });

  describe('Progress Summary', () => {
    const summarize = async (user, period) =>
      (await post(user, 'summary', period)).body;
    const listStatements = ({ parts }) =>
      parts.flatMap(part => part.statements);

    const submitIncident = (reporter = manager, values = {}) =>
      reporter.ok.post('/incidents', {
        ...values,
        clientId: client.id,
        type: 'fall',
        severity: 'low',
        narrative: 'Ana tripped on the rug.',
        occurredAt: server.parts.clock.now(),
        submittedAt: server.parts.clock.now(),
      });

    test('it runs again for a repeated Idempotency-Key', async () => {
      const headers = { 'idempotency-key': 'first' };
      const postSummary = () =>
        manager.ok.post('/ai/summary', { clientId: client.id }, headers);
      await submitNote(ENGLISH_NOTE);
      const { parts } = await postSummary();
      expect(await postSummary()).toMatchObject({ parts });
    });

    test('with no model, it quotes the records of the last 30 days', async () => {
      const note = await submitNote(ENGLISH_NOTE, {
        serviceDate: addDays(agency.today, -29),
      });
      await submitNote('Too old.', { serviceDate: addDays(agency.today, -30) });
      expect(listStatements(await summarize(manager))).toMatchObject([
        {
          text: ENGLISH_NOTE,
          citation: { type: 'caseNote', recordId: note.id },
        },
      ]);
    });

    test("code computes a goal's figures", async () => {
      const goal = await manager.ok.post('/goals', {
        clientId: client.id,
        outcome: 'Cook',
        measure: 'count',
        target: 2,
      });
      await dsp.ok.post('/observations', {
        clientId: client.id,
        kind: 'goal',
        goalId: goal.id,
        value: 3,
      });
      expect((await summarize(manager)).figures).toMatchObject([
        { id: goal.id, text: 'Target: 2 times a day · On target 1 of 1 day' },
      ]);
    });

    test("a DSP's summary shows nothing of a colleague's incident", async () => {
      await submitIncident();
      expect(await summarize(dsp)).toMatchObject({
        recordCounts: { incident: 0 },
        parts: [],
      });
    });

    test("an incident that involves a reviewer is shown, but isn't in the text to save", async () => {
      await submitIncident(dsp, {
        involvedStaff: [{ id: manager.id, displayName: manager.displayName }],
      });
      const result = await summarize(agency.admin);
      expect(result.confidentialExcerpts).toMatchObject([
        { text: 'Ana tripped on the rug.' },
      ]);
      expect(result.summary).not.toContain('tripped');
    });

    test('a statement with an invented quote is dropped', async () => {
      await submitNote(ENGLISH_NOTE);
      const statements = [
        {
          recordNumber: 1,
          quote: 'made her own lunch',
          text: 'She made the meal on her own.',
        },
        {
          recordNumber: 1,
          quote: 'rode the bus',
          text: 'She is able to ride the bus.',
        },
      ];
      scriptModel(buildReply({ statements }));
      expect(listStatements(await summarize(manager))).toMatchObject([
        { text: statements[0].text },
      ]);
    });

    test('an incident that the model skips is quoted anyway', async () => {
      await submitNote(ENGLISH_NOTE);
      await submitIncident();
      scriptModel(
        buildReply({
          statements: [
            { recordNumber: 1, quote: ENGLISH_NOTE, text: 'She cooked.' },
          ],
        }),
      );
      expect((await summarize(manager)).summary).toContain(
        'Ana tripped on the rug.',
      );
    });

    test('a long period is read whole, in parts that fit the model', async () => {
      const sentences = times(
        400,
        index => `Ana practiced step number ${index}. `,
      );
      await submitNote(sentences.join(''));
      const readTexts = [];
      scriptModel(({ records }) => {
        if (records.length > 1) {
          return CONTEXT_OVERFLOW;
        }
        readTexts.push(records[0].text);
        return buildReply({ statements: [] });
      });
      await summarize(manager);
      expect(readTexts.join('')).toBe(sentences.join('').trim());
    });

    test('a period of one day names that day once', async () => {
      const period = { from: '2026-07-01', to: '2026-07-01' };
      expect((await post(manager, 'summary', period)).body.summary).toContain(
        'Period: Jul 1, 2026\n',
      );
    });

    test('a period that ends before it starts gets 400', async () => {
      const reply = await post(manager, 'summary', {
        from: '2026-02-01',
        to: '2026-01-01',
      });
      expect(reply.status).toBe(400);
    });
  });

  describe('translation', () => {
    const translate = ({ id }) =>
      manager.post('/ai/translate', {
        recordType: 'caseNote',
        recordId: id,
        language: 'es',
      });

    test('a note is translated, and its original is kept', async () => {
      const note = await submitNote(ENGLISH_NOTE);
      scriptModel(buildReply({ translations: [SPANISH_NOTE] }));
      expect((await translate(note)).body.fields).toEqual({
        body: SPANISH_NOTE,
      });
      expect((await dsp.ok.get(`/case-notes/${note.id}`)).body).toBe(
        ENGLISH_NOTE,
      );
    });

    test('a long note is translated whole', async () => {
      const body = times(200, index => `${SPANISH_NOTE} (${index})`).join(
        '\n\n',
      );
      scriptModel(({ texts }) => buildReply({ translations: texts }));
      expect((await translate(await submitNote(body))).body.fields.body).toBe(
        body,
      );
    });

    test("a colleague's draft can't be read through translation", async () => {
      const draft = await submitNote(ENGLISH_NOTE, { submittedAt: undefined });
      expect((await translate(draft)).status).toBe(404);
    });
  });

  test.each([
    ['answering', () => scriptModel(buildReply({ ok: true }))],
    ['failing', () => scriptModel(buildError(404, 'not_found_error'))],
    ['not_set_up', () => {}],
  ])('the model check reports %s', async (status, setUpModel) => {
    setUpModel();
    expect((await agency.admin.ok.get('/ai/check')).status).toBe(status);
  });
});
