import { addClient, createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  createForm,
  drawOnPad,
  followMailedLink,
  outingTemplate,
  sendWorkflow,
} from '../support/forms.js';
import { readPdfText } from '../support/readPdf.js';

const textField = { key: 'note', label: 'Note', type: 'text', required: false };
const vietnamese = {
  name: 'Ghi chú',
  labels: { note: 'Ghi chú' },
  accepted: true,
};

describeOnEachStore('forms', server => {
  let agency, admin, manager, dsp, client;

  beforeAll(async () => {
    agency = await createAgency(server);
    ({ admin, manager, dsp, client } = agency);
  });

  const addTemplate = values =>
    admin.ok.post('/form-templates', {
      name: 'Note',
      fields: [textField],
      ...values,
    });

  describe('a template', () => {
    test('is one of five starters in a new organization, in English and Spanish', async () => {
      const { items } = await (
        await createAgency(server)
      ).dsp.ok.get('/form-templates');
      expect(
        items.map(({ name, languages }) => [name, languages.join()]),
      ).toEqual([
        ['Consent to services', 'en,es'],
        ['Emergency contacts', 'en,es'],
        ['Intake', 'en,es'],
        ['Photo consent', 'en,es'],
        ['Release of information', 'en,es'],
      ]);
    });

    test("is listed in the order of its name in the reader's language", async () => {
      const { items } = await dsp.ok.get(
        '/form-templates',
        { limit: 1 },
        { 'accept-language': 'es' },
      );
      expect(items[0].translations.es.name).toBe('Admisión');
    });

    test('that is a starter has a text for every label', async () => {
      const { items } = await admin.ok.get('/form-templates');
      expect(JSON.stringify(items)).not.toContain('starterTemplates.');
    });

    test('is found by its name in another language', async () => {
      const { items } = await dsp.ok.get('/form-templates', { q: 'admision' });
      expect(items.map(item => item.name)).toEqual(['Intake']);
    });

    test('cannot be created by a case manager', async () => {
      expect(
        (await manager.post('/form-templates', outingTemplate)).status,
      ).toBe(403);
    });

    test.each([
      ['no field', []],
      ['a repeated key', [textField, textField]],
      [
        'an inherited property as a key',
        [{ ...textField, key: 'constructor' }],
      ],
      [
        'a date of birth as the source of a checkbox',
        [{ ...textField, type: 'checkbox', prefill: 'dob' }],
      ],
      [
        'too much wording',
        ['a', 'b'].map(key => ({
          key,
          type: 'paragraph',
          label: 'x'.repeat(30000),
        })),
      ],
    ])('with %s is refused', async (name, fields) => {
      expect(
        (await admin.post('/form-templates', { name, fields })).status,
      ).toBe(400);
    });

    test('keeps its other translations when one is added', async () => {
      const { id } = await addTemplate({ translations: { vi: vietnamese } });
      const es = { name: 'Nota', labels: { note: 'Nota' }, accepted: true };
      const template = await admin.ok.patch(`/form-templates/${id}`, {
        translations: { es },
      });
      expect(template.languages).toEqual(['en', 'es', 'vi']);
    });

    test('offers no translation that nobody has accepted', async () => {
      const template = await addTemplate({
        translations: { vi: { ...vietnamese, accepted: false } },
      });
      expect(template.languages).toEqual(['en']);
    });

    test('refuses to accept a translation with a gap', async () => {
      const { id } = await addTemplate();
      const translations = { vi: { ...vietnamese, labels: {} } };
      expect(
        (await admin.patch(`/form-templates/${id}`, { translations })).status,
      ).toBe(400);
    });

    test('withdraws its translations when its wording changes', async () => {
      const { id } = await addTemplate({ translations: { vi: vietnamese } });
      const fields = [{ ...textField, label: 'Allergies' }];
      expect(
        (await admin.ok.patch(`/form-templates/${id}`, { fields })).languages,
      ).toEqual(['en']);
    });

    test('keeps its translations when its fields are reordered', async () => {
      const { id, fields } = await addTemplate(outingTemplate);
      const template = await admin.ok.patch(`/form-templates/${id}`, {
        fields: fields.toReversed(),
      });
      expect(template.languages).toEqual(['en', 'es']);
    });

    test('cannot be deleted once a form was filled from it', async () => {
      const { templateId } = await createForm(agency);
      expect((await admin.delete(`/form-templates/${templateId}`)).status).toBe(
        409,
      );
    });

    test('cannot be filled once it is retired', async () => {
      const { id: templateId } = await addTemplate({ active: false });
      expect(
        (await dsp.post('/forms', { templateId, clientId: client.id })).status,
      ).toBe(409);
    });
  });

  describe('a form', () => {
    async function fillForm(fields, values) {
      const { id: templateId } = await addTemplate({ fields });
      return dsp.post('/forms', { templateId, clientId: client.id, values });
    }

    test("starts from the client's record", async () => {
      const { body } = await fillForm([
        { ...textField, prefill: 'address' },
        { key: 'born', label: 'Born', type: 'date', prefill: 'dob' },
      ]);
      expect(body.values).toEqual({
        note: '22 Oak Avenue, Columbus, OH 43215',
        born: '1990-04-12',
      });
    });

    test('refuses a value of the wrong type', async () => {
      const { body } = await fillForm([{ ...textField, type: 'date' }], {
        note: '2027-02-30',
      });
      expect(Object.keys(body.fields)).toEqual(['values.note']);
    });

    test("takes no tick from staff in the signer's checkbox", async () => {
      const { body } = await fillForm(outingTemplate.fields, {
        swimming: true,
      });
      expect(body.values).toEqual({});
    });

    test("refuses an empty pad as a staff member's signature", async () => {
      const field = { ...textField, type: 'signature', filledBy: 'staff' };
      const { body } = await fillForm([field], { note: await drawOnPad('') });
      expect(body.code).toBe('signature_empty');
    });

    test('cannot be about a client off the caseload', async () => {
      const [unassignedClient, template] = [
        await addClient(admin, []),
        await addTemplate(),
      ];
      const reply = await dsp.post('/forms', {
        templateId: template.id,
        clientId: unassignedClient.id,
      });
      expect(reply.status).toBe(404);
    });

    test('changes only the touched values', async () => {
      const { id } = await createForm(agency);
      const form = await manager.ok.patch(`/forms/${id}`, {
        values: { remarks: 'Bring a hat' },
      });
      expect(form.values).toEqual({
        destination: 'Alum Creek',
        remarks: 'Bring a hat',
      });
    });

    test('reports a value that changed since the editor read it', async () => {
      const { id } = await createForm(agency);
      const { status, body } = await manager.patch(`/forms/${id}`, {
        values: { destination: 'The zoo' },
        base: { values: { destination: null } },
      });
      expect([status, body.current]).toEqual([
        409,
        { 'values.destination': 'Alum Creek' },
      ]);
    });

    test("is its author's alone while it is a draft", async () => {
      const { id } = await createForm(agency);
      expect((await admin.get(`/forms/${id}`)).status).toBe(404);
    });

    test('is read by the care team once it is completed', async () => {
      const { id } = await createForm(agency);
      await manager.ok.post(`/forms/${id}/complete`);
      expect((await dsp.ok.get(`/forms/${id}`)).status).toBe('completed');
    });

    test('cannot be completed with a blank required value', async () => {
      const { id } = await createForm(agency);
      const { body } = await manager.patch(`/forms/${id}`, {
        values: { destination: ' ' },
        status: 'completed',
      });
      expect(body.fields).toEqual({
        'values.destination': 'This is required.',
      });
    });

    test.each(['patch', 'delete'])(
      'refuses a %s once it is completed',
      async method => {
        const { id } = await createForm(agency);
        await manager.ok.post(`/forms/${id}/complete`);
        expect(
          (await manager[method](`/forms/${id}`, { values: {} })).status,
        ).toBe(409);
      },
    );

    test('keeps its wording when the template is edited', async () => {
      const { id, templateId, fields } = await createForm(agency);
      await admin.ok.patch(`/form-templates/${templateId}`, {
        fields: [textField],
      });
      expect((await manager.ok.get(`/forms/${id}`)).fields).toEqual(fields);
    });

    test("is found by its own name or its client's", async () => {
      const { id } = await createForm(agency, { name: 'Kayak waiver' });
      const findFirstId = async q =>
        (await manager.ok.get('/forms', { q })).items[0]?.id;
      expect(
        await Promise.all(['kayak', 'rivera', 'canoe'].map(findFirstId)),
      ).toEqual([id, id, undefined]);
    });

    test('exports with its answers, and says that it was voided', async () => {
      const { id } = await createForm(agency);
      await manager.ok.post(`/forms/${id}/complete`);
      await manager.ok.post(`/forms/${id}/void`, { reason: 'Trip cancelled' });
      expect(
        await readPdfText(await manager.ok.get(`/forms/${id}/pdf`)),
      ).toMatch(/Voided.*Trip cancelled.*Destination Alum Creek/);
    });

    test('says in its PDF that its signer declined', async () => {
      const { signers, formInstanceId } = await sendWorkflow(agency);
      await (await followMailedLink(server, signers[0])).decline('Not yet.');
      const pdf = await dsp.ok.get(`/forms/${formInstanceId}/pdf`);
      expect(await readPdfText(pdf)).toContain('Declined to sign');
    });
  });

  describe('the filter on unsigned forms', () => {
    async function findMatchingFilters({ formInstanceId }) {
      const matches = [];
      for (const unsigned of [true, false]) {
        const { items } = await dsp.ok.get('/forms', { unsigned });
        if (items.some(form => form.id === formInstanceId)) {
          matches.push({ unsigned });
        }
      }
      return matches;
    }

    test('has a form that awaits a signature', async () => {
      const workflow = await sendWorkflow(agency);
      expect(await findMatchingFilters(workflow)).toEqual([{ unsigned: true }]);
    });

    test('has a form whose signing was voided', async () => {
      const workflow = await sendWorkflow(agency);
      await manager.ok.post(`/workflows/${workflow.id}/void`);
      expect(await findMatchingFilters(workflow)).toEqual([{ unsigned: true }]);
    });

    test('lacks a form that was signed at the second attempt', async () => {
      const { id, formInstanceId } = await sendWorkflow(agency);
      await manager.ok.post(`/workflows/${id}/void`);
      const workflow = await sendWorkflow(agency, { formInstanceId });
      await (await followMailedLink(server, workflow.signers[0])).sign();
      expect(await findMatchingFilters(workflow)).toEqual([
        { unsigned: false },
      ]);
    });
  });
});
