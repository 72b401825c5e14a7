import { buildReply } from '../standIns/modelServer.js';
import { createAgency } from '../support/agency.js';
import { setUpAssistant } from '../support/assistant.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { addDocument, buildPdf } from '../support/documents.js';
import { followMailedLink, sendWorkflow } from '../support/forms.js';

describeOnEachStore('the assistant with forms', server => {
  const fixture = setUpAssistant(server);
  const { modelServer, scriptModel, post } = fixture;
  let agency, manager, dsp, client;
  beforeEach(() => {
    ({ agency, manager, dsp, client } = fixture);
  });

  let templateId;
  beforeAll(async () => {
    const template = await fixture.agency.admin.ok.post('/form-templates', {
      name: 'Home safety check',
      fields: [
        { key: 'name', label: 'Name', type: 'text', prefill: 'displayName' },
        { key: 'pets', label: 'Pets', type: 'text' },
        { key: 'neighbor', label: 'Neighbor', type: 'text' },
        {
          key: 'agrees',
          label: 'I agree',
          type: 'checkbox',
          filledBy: 'signer',
        },
      ],
    });
    templateId = template.id;
  });

  const askAboutPets = async (user, values) =>
    (await post(user, 'ask', { question: 'Any pets?', ...values })).body
      .citations;

  const completeForm = (overrides, author = manager) =>
    author.ok.post('/forms', {
      templateId,
      clientId: client.id,
      status: 'completed',
      values: { pets: 'A parrot', neighbor: 'Sam' },
      ...overrides,
    });

  const fillForm = async values =>
    (
      await post(dsp, 'draft', {
        type: 'form',
        templateId,
        prompt: 'has a parrot',
        ...values,
      })
    ).body;

  test('a question is answered from a completed form', async () => {
    const { id } = await completeForm();
    expect(await askAboutPets(dsp)).toMatchObject([
      {
        type: 'form',
        documentId: id,
        page: null,
        quote: expect.stringContaining('Pets: A parrot'),
      },
    ]);
  });

  test("a voided form isn't searched", async () => {
    const { id } = await completeForm();
    await manager.ok.post(`/forms/${id}/void`, { reason: 'Wrong client' });
    expect(
      (await post(manager, 'ask', { question: 'Any pets?' })).body.kind,
    ).toBe('not_found');
  });

  test('a form that its signer declined is quoted as declined', async () => {
    const { id: formInstanceId } = await completeForm();
    const { signers } = await sendWorkflow(agency, { formInstanceId });
    await (await followMailedLink(server, signers[0])).decline('Not yet.');
    expect(await askAboutPets(dsp)).toMatchObject([
      { signatureStatus: 'declined' },
    ]);
  });

  test("the model is told that a form isn't signed", async () => {
    const { id: formInstanceId } = await completeForm();
    await sendWorkflow(agency, { formInstanceId });
    scriptModel(
      buildReply({ terms: [] }),
      buildReply({ answer: '', citations: [] }),
    );
    await askAboutPets(dsp);
    expect(modelServer.requests[1].data.passages).toMatchObject([
      { signatureStatus: 'pending' },
    ]);
  });

  test("a form with a restricted document's id doesn't reveal the document", async () => {
    const { id } = await addDocument(
      { manager, client },
      await buildPdf(['Her pets were removed by the county.']),
      'report.pdf',
      { restricted: 'true' },
    );
    await completeForm({ id, values: {} }, dsp);
    expect(await askAboutPets(dsp)).toEqual([]);
  });

  test("a form with the id of another organization's form doesn't reveal that one", async () => {
    const { id } = await completeForm();
    await askAboutPets(dsp);
    const other = await createAgency(server);
    const clientId = other.client.id;
    const { items } = await other.dsp.ok.get('/form-templates');
    await completeForm(
      { id, clientId, templateId: items[0].id, values: {} },
      other.dsp,
    );
    expect(await askAboutPets(other.dsp, { clientId })).toEqual([]);
  });

  test("a summary says that a form isn't signed", async () => {
    const { id: formInstanceId } = await completeForm();
    await sendWorkflow(agency, { formInstanceId });
    expect((await post(manager, 'summary')).body.summary).toContain(
      '(Home safety check, Not signed yet, ',
    );
  });

  test('with no templateId, the form that the prompt names is filled', async () => {
    scriptModel(buildReply({ pets: 'A parrot', neighbor: null }));
    const prompt = 'home safety check: has a parrot';
    expect(await fillForm({ templateId: undefined, prompt })).toMatchObject({
      templateId,
    });
  });

  test('with no templateId, a prompt that names no form is refused', async () => {
    expect(await fillForm({ templateId: undefined })).toMatchObject({
      code: 'template_not_named',
    });
  });

  test('a summary cites a recent form', async () => {
    await completeForm();
    expect((await post(manager, 'summary')).body.summary).toMatch(
      /Pets: A parrot.*\(Home safety check, /,
    );
  });

  test('a prompt fills the fields that it answers', async () => {
    scriptModel(buildReply({ pets: 'A parrot', neighbor: null }));
    const form = await fillForm();
    expect(form).toMatchObject({ status: 'draft', aiGenerated: true });
    expect(form.values).toEqual({ name: 'Ana Rivera', pets: 'A parrot' });
  });

  test("the model can't tick a signer's box or change a prefilled field", async () => {
    scriptModel(
      buildReply({ pets: null, neighbor: null, agrees: true, name: 'Bo' }),
    );
    expect((await fillForm()).values).toEqual({ name: 'Ana Rivera' });
  });

  test('an invented answer stays pointed out after a second prompt', async () => {
    scriptModel(
      buildReply({ pets: null, neighbor: 'Sam' }),
      buildReply({ pets: 'A parrot', neighbor: null }),
    );
    const { id } = await fillForm();
    expect((await fillForm({ id })).unsupportedDetails).toEqual(['Sam']);
  });

  test("a template's wording is translated text by text", async () => {
    const translations = ['Revisión de la casa', 'Mascotas'];
    scriptModel(
      buildReply({ translations: translations.slice(1) }),
      buildReply({ translations }),
    );
    const texts = ['Home check', 'Pets'];
    expect(
      await agency.admin.ok.post('/ai/translate-wording', {
        texts,
        language: 'es',
      }),
    ).toMatchObject({ translations });
  });
});
