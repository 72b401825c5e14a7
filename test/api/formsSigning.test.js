import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { contentLanguages } from '../../rules/languages.js';
import { addMinutes, MINUTES_PER_DAY } from '../../rules/time.js';
import { takeMail } from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  buildSigner,
  createForm,
  createSignerClient,
  drawOnPad,
  followMailedLink,
  outingTemplate,
  sendWorkflow,
} from '../support/forms.js';
import { readPdfPages, readPdfText } from '../support/readPdf.js';

describeOnEachStore('signing', server => {
  let agency, manager;

  beforeAll(async () => {
    agency = await createAgency(server);
    ({ manager } = agency);
  });

  const reload = ({ id }) => manager.ok.get(`/workflows/${id}`);
  const downloadPdf = ({ id }) => manager.ok.get(`/workflows/${id}/pdf`);

  /** Sends a workflow, and returns it with its first signer's link. */
  async function askSigner(signerValues, workflowValues) {
    const workflow = await sendWorkflow(agency, {
      signers: [buildSigner(signerValues)],
      ...workflowValues,
    });
    return {
      workflow,
      link: await followMailedLink(server, workflow.signers[0]),
    };
  }

  async function takeRequestMail(signerValues) {
    const signer = buildSigner(signerValues);
    await sendWorkflow(agency, { signers: [signer] });
    return takeMail(server, signer.email);
  }

  describe('the mail', () => {
    test('names neither the client nor the form', async () => {
      const mail = await takeRequestMail({ name: 'Denise Bell' });
      expect(JSON.stringify(mail)).not.toMatch(
        /Rivera|Outing|Lake trip|Alum Creek/,
      );
    });

    test("is in the signer's language", async () => {
      expect((await takeRequestMail({ language: 'zh' })).subject).toBe(
        'Maple Supports 请您签名',
      );
    });

    test('keeps a script tag in a name as text', async () => {
      const { html } = await takeRequestMail({
        name: '<script>alert(1)</script>',
      });
      expect(html).toContain('Hello &lt;script&gt;alert(1)&lt;/script&gt;,');
    });
  });

  describe('a link', () => {
    test('marks the signer as having opened it, and signs nothing', async () => {
      const { workflow, link } = await askSigner();
      await link.open();
      expect((await reload(workflow)).signers).toMatchObject([
        { status: 'opened', signedAt: null },
      ]);
    });

    test('is not used up by opening it', async () => {
      const { link } = await askSigner();
      await link.open();
      expect((await link.open()).body.state).toBe('open');
    });

    test('says that it has expired, and shows no form', async () => {
      const { link } = await askSigner();
      const { clock } = server.parts;
      clock.setTime(addMinutes(clock.now(), 14 * MINUTES_PER_DAY));
      const { status, body } = await link.open();
      expect([status, body.code, body.form]).toEqual([
        409,
        'link_expired',
        undefined,
      ]);
    });

    test.each(['open', 'sign'])(
      'refuses to %s after a void, and shows no form',
      async action => {
        const { workflow, link } = await askSigner();
        await manager.ok.post(`/workflows/${workflow.id}/void`, {
          reason: 'Wrong client',
        });
        const { status, body } = await link[action]();
        expect([status, body.code, body.form]).toEqual([
          409,
          'link_voided',
          undefined,
        ]);
      },
    );

    test.each(['short', randomBytes(48).toString('base64url')])(
      'that was never issued is not found',
      async token => {
        expect((await createSignerClient(server, token).open()).status).toBe(
          404,
        );
      },
    );

    test('shows what was sent, after the template, the form and the client are edited', async () => {
      const { admin, client, ...others } = await createAgency(server);
      const form = await createForm({ admin, client, ...others });
      const { signers } = await sendWorkflow(others, {
        formInstanceId: form.id,
      });
      const link = await followMailedLink(server, signers[0]);
      const { body: sentPage } = await link.open({ language: 'es' });
      await admin.ok.patch(`/form-templates/${form.templateId}`, {
        fields: [{ key: 'terms', label: 'Anything goes.', type: 'paragraph' }],
      });
      await others.manager.patch(`/forms/${form.id}`, {
        values: { destination: 'Las Vegas' },
      });
      await admin.ok.patch(`/clients/${client.id}`, {
        displayName: 'Someone Else',
      });
      expect((await link.open({ language: 'es' })).body).toEqual(sentPage);
    });

    test('shows the original wording in a language that the form lacks', async () => {
      const { body } = await (await askSigner({ language: 'vi' })).link.open();
      expect([body.texts.sign, body.form.title]).toEqual([
        'Ký tên',
        'Outing consent',
      ]);
    });

    test('shows a translation that was accepted between filling and sending', async () => {
      const form = await createForm(agency, { translations: {} });
      const { translations } = outingTemplate;
      await agency.admin.ok.patch(`/form-templates/${form.templateId}`, {
        translations,
      });
      const { link } = await askSigner(
        { language: 'es' },
        { formInstanceId: form.id },
      );
      expect((await link.open()).body.form.title).toBe('Permiso de salida');
    });

    test('keeps the translation that the form was filled with', async () => {
      const form = await createForm(agency);
      await agency.admin.ok.patch(`/form-templates/${form.templateId}`, {
        translations: {
          es: { ...outingTemplate.translations.es, name: 'Otro permiso' },
        },
      });
      const { link } = await askSigner(
        { language: 'es' },
        { formInstanceId: form.id },
      );
      expect((await link.open()).body.form.title).toBe('Permiso de salida');
    });

    test('shows a countersigner the answers of those before them', async () => {
      const signers = [buildSigner(), buildSigner({ answersFields: false })];
      const { link } = await askSigner({}, { signers, inOrder: true });
      await link.sign({ values: { swimming: true } });
      const { body } = await (
        await followMailedLink(server, signers[1])
      ).open();
      expect(body.form.fields[2]).toEqual({
        key: 'swimming',
        type: 'checkbox',
        label: 'May swim',
        text: 'Carmen Rivera: Yes',
      });
    });
  });

  describe('a signature', () => {
    test.each([
      ['an empty pad', ''],
      ['a white pad', '<rect width="600" height="200" fill="white"/>'],
      ['a black pad', '<rect width="600" height="200"/>'],
      ['a stray tap', '<circle cx="90" cy="90" r="4"/>'],
    ])('is not %s', async (description, shapes) => {
      const { link } = await askSigner();
      expect(
        (await link.sign({ image: await drawOnPad(shapes) })).body.code,
      ).toBe('signature_empty');
    });

    test('is not a truncated PNG', async () => {
      const { link } = await askSigner();
      const image = (await drawOnPad()).slice(0, 200);
      expect((await link.sign({ image })).body.code).toBe(
        'signature_unreadable',
      );
    });

    test('is not a typed name without a letter', async () => {
      const { link } = await askSigner();
      expect(
        (await link.sign({ image: null, typedName: '...' })).body.code,
      ).toBe('signature_empty');
    });

    test("needs the agreement and each required answer, and says so in the signer's language", async () => {
      const fields = [
        {
          key: 'phone',
          label: 'Phone',
          type: 'text',
          required: true,
          filledBy: 'signer',
        },
      ];
      const form = await createForm(agency, { fields, translations: {} });
      const { link } = await askSigner(
        { language: 'ht' },
        { formInstanceId: form.id },
      );
      expect((await link.sign({ agreed: false })).body.fields).toEqual({
        'values.phone': 'Sa a obligatwa.',
        agreed: 'Sa a obligatwa.',
      });
    });

    test('changes nothing when it is sent twice', async () => {
      const { workflow, link } = await askSigner();
      await link.sign();
      const readOutcome = async () => [
        (await reload(workflow)).signers[0].signedAt,
        await downloadPdf(workflow),
      ];
      const firstOutcome = await readOutcome();
      await link.sign({ values: { swimming: true } });
      expect(await readOutcome()).toEqual(firstOutcome);
    });

    test('can be declined with a reason', async () => {
      const { workflow, link } = await askSigner();
      await link.decline('She cannot swim');
      expect((await reload(workflow)).signers).toMatchObject([
        { status: 'declined', declineReason: 'She cannot swim' },
      ]);
    });

    test('that is declined is mailed to the sender, with a link and no details', async () => {
      const sendersAgency = await createAgency(server);
      const { id, signers } = await sendWorkflow(sendersAgency);
      await (await followMailedLink(server, signers[0])).decline('Too far.');
      const { subject, text } = await takeMail(
        server,
        sendersAgency.manager.email,
      );
      expect(text).toContain(`/app/workflows/${id}`);
      expect(subject + text).not.toMatch(/Rivera|Outing|Lake trip|Too far/);
    });

    test('cannot be declined once it is given', async () => {
      const { link } = await askSigner();
      await link.sign();
      expect((await link.decline('Changed my mind')).status).toBe(409);
    });
  });

  describe('the finished PDF', () => {
    test('is filed once when two signers finish at once', async () => {
      const signers = [buildSigner(), buildSigner()];
      const workflow = await sendWorkflow(agency, {
        name: 'Concurrent',
        signers,
      });
      const links = await Promise.all(
        signers.map(signer => followMailedLink(server, signer)),
      );
      await Promise.all([...links, ...links].map(link => link.sign()));
      const { items } = await manager.ok.get(
        `/clients/${agency.client.id}/documents`,
        { q: 'Concurrent' },
      );
      expect(items.map(item => item.id)).toEqual([
        (await reload(workflow)).documentId,
      ]);
    });

    test('has the wording that each person saw, with their answers', async () => {
      const signers = [buildSigner(), buildSigner()];
      const { workflow, link } = await askSigner({}, { signers });
      await link.sign({ language: 'es', values: { swimming: true } });
      await (await followMailedLink(server, signers[1])).sign();
      expect(await readPdfPages(await downloadPdf(workflow))).toEqual([
        expect.stringContaining(
          'Destino Alum Creek El personal estará cerca. Puede nadar Sí',
        ),
        expect.stringContaining(
          'Destination Alum Creek Staff will stay nearby. May swim No',
        ),
        expect.stringContaining('Signature certificate'),
      ]);
    });

    test('certifies who signed, when and from which address', async () => {
      const { workflow, link } = await askSigner();
      await link.sign();
      const [{ email, signedAt }] = (await reload(workflow)).signers;
      const certificate = (await readPdfPages(await downloadPdf(workflow))).at(
        -1,
      );
      expect(certificate).toMatch(
        new RegExp(`Carmen Rivera.*${email}.*${signedAt}.*127\\.0\\.0\\.1`),
      );
    });

    test('prints the SHA-256 of its attached content', async () => {
      const { workflow, link } = await askSigner();
      await link.sign();
      const bytes = await downloadPdf(workflow);
      const document = await getDocument({ data: new Uint8Array(bytes) })
        .promise;
      const [{ content }] = Object.values(await document.getAttachments());
      await document.destroy();
      expect(await readPdfText(bytes)).toContain(
        createHash('sha256').update(content).digest('hex'),
      );
    });

    test('prints the typed signature of 王秀英', async () => {
      const { workflow, link } = await askSigner({
        name: '王秀英',
        language: 'zh',
      });
      await link.sign({ image: null, typedName: '王秀英' });
      expect(await readPdfText(await downloadPdf(workflow))).toContain(
        'Guardian 王秀英 王秀英',
      );
    });

    test('is downloaded by a fresh link, and not by the signing link', async () => {
      const { workflow, link } = await askSigner();
      await link.sign();
      const copyLink = await followMailedLink(server, workflow.signers[0]);
      expect([
        (await copyLink.download()).body,
        (await link.download()).status,
      ]).toEqual([await downloadPdf(workflow), 404]);
    });
  });
});

function listSignerMessageKeys(language) {
  const { mail, signing } = JSON.parse(
    readFileSync(`server/features/signatures/locales/${language}.json`, 'utf8'),
  );
  const listKeys = (messages, path) =>
    typeof messages === 'string'
      ? [[path, ...(messages.match(/{{\w+}}/g) ?? [])].join(' ')]
      : Object.entries(messages).flatMap(([key, value]) =>
          listKeys(value, `${path}.${key}`),
        );
  return listKeys({ mail, signing }, '');
}

test.each(contentLanguages.slice(1))(
  "%s has every key and placeholder of the signer's messages",
  language => {
    expect(listSignerMessageKeys(language)).toEqual(
      listSignerMessageKeys('en'),
    );
  },
);
