import { addDays } from '../../rules/time.js';
import { addMember, createEmail, takeMail } from '../support/accounts.js';
import { addClient, createAgency } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  buildSigner,
  createForm,
  createSignerClient,
  createWorkflow,
  followMailedLink,
  sendWorkflow,
} from '../support/forms.js';
import { readPdfText } from '../support/readPdf.js';
import { addColleague } from '../support/schedule.js';
import { waitUntil } from '../support/waitUntil.js';

describeOnEachStore('signature workflows', server => {
  let agency, manager;

  beforeAll(async () => {
    agency = await createAgency(server);
    ({ manager } = agency);
  });

  const reload = ({ id }) => manager.ok.get(`/workflows/${id}`);
  const runAction = ({ id }, action, body) =>
    manager.post(`/workflows/${id}/${action}`, body);
  const listStatuses = workflow =>
    workflow.signers.map(signer => signer.status);

  async function completeWorkflow(sentWorkflow) {
    const [signer] = sentWorkflow.signers;
    await (await followMailedLink(server, signer)).sign();
    await takeMail(server, signer.email);
    return reload(sentWorkflow);
  }

  describe('a draft', () => {
    test('changes only the touched fields', async () => {
      const draft = await createWorkflow(agency);
      const edited = await manager.ok.patch(`/workflows/${draft.id}`, {
        inOrder: true,
      });
      expect(edited).toEqual({ ...draft, inOrder: true });
    });

    test('cannot be made by a DSP', async () => {
      expect((await agency.dsp.post('/workflows', {})).status).toBe(403);
    });

    test('needs an address for a signer who is mailed', async () => {
      const { id } = await createWorkflow(agency);
      const { body } = await manager.patch(`/workflows/${id}`, {
        signers: [{ name: 'Carmen' }],
      });
      expect(Object.keys(body.fields)).toEqual(['signers.0.email']);
    });

    test("refuses another organization's member as a signer", async () => {
      const [{ id }, other] = [
        await createWorkflow(agency),
        await createAgency(server),
      ];
      const { body } = await manager.patch(`/workflows/${id}`, {
        signers: [{ userId: other.dsp.id }],
      });
      expect(body.code).toBe('signer_not_member');
    });

    test('cannot be sent without a signer', async () => {
      const draft = await createWorkflow(agency, { signers: [] });
      expect((await runAction(draft, 'send')).status).toBe(400);
    });

    test('completes its form when it is sent', async () => {
      const { formInstanceId } = await sendWorkflow(agency);
      expect((await manager.ok.get(`/forms/${formInstanceId}`)).status).toBe(
        'completed',
      );
    });

    test('is deleted with its form', async () => {
      const { id, formInstanceId } = await createWorkflow(agency);
      await manager.ok.delete(`/forms/${formInstanceId}`);
      expect((await manager.get(`/workflows/${id}`)).status).toBe(404);
    });
  });

  describe('a sent workflow', () => {
    test('takes a new name, and keeps its signers', async () => {
      const workflow = await sendWorkflow(agency, {
        signers: [buildSigner({ inPerson: true })],
      });
      await manager.ok.patch(`/workflows/${workflow.id}`, {
        name: 'June trip',
      });
      expect(await reload(workflow)).toEqual({
        ...workflow,
        name: 'June trip',
      });
    });

    test('takes no other signers', async () => {
      const { id } = await sendWorkflow(agency);
      expect(
        (await manager.patch(`/workflows/${id}`, { signers: [buildSigner()] }))
          .status,
      ).toBe(409);
    });

    test('cannot be deleted', async () => {
      const { id } = await sendWorkflow(agency);
      expect((await manager.delete(`/workflows/${id}`)).status).toBe(409);
    });

    test('cannot be renamed once it is voided', async () => {
      const workflow = await sendWorkflow(agency);
      await runAction(workflow, 'void', { reason: 'Wrong client' });
      expect(
        (
          await manager.patch(`/workflows/${workflow.id}`, {
            name: 'June trip',
          })
        ).status,
      ).toBe(409);
    });

    test('is voided with its form', async () => {
      const workflow = await sendWorkflow(agency);
      await manager.ok.post(`/forms/${workflow.formInstanceId}/void`, {
        reason: 'Wrong client',
      });
      expect((await reload(workflow)).status).toBe('voided');
    });

    test("reports a signer's mail that the mail server refused", async () => {
      server.app.log.level = 'silent';
      const sendSpy = jest
        .spyOn(server.parts.mailer, 'send')
        .mockRejectedValue(new Error('Mailbox unavailable'));
      const workflow = await sendWorkflow(agency);
      const hasFailed = await waitUntil(
        async () => (await reload(workflow)).signers[0].mailFailed,
      ).finally(() => {
        sendSpy.mockRestore();
        server.app.log.level = 'error';
      });
      expect(hasFailed).toBe(true);
    });

    test('is found by its name', async () => {
      const { id } = await sendWorkflow(agency, { name: 'Excursión al zoo' });
      const { items } = await manager.ok.get('/workflows', { q: 'excursion' });
      expect(items.map(item => item.id)).toEqual([id]);
    });

    test('asks signers in order one at a time', async () => {
      const signers = [buildSigner(), buildSigner(), buildSigner()];
      const workflow = await sendWorkflow(agency, { signers, inOrder: true });
      await (await followMailedLink(server, signers[0])).sign();
      expect(listStatuses(await reload(workflow))).toEqual([
        'signed',
        'sent',
        'waiting',
      ]);
    });

    test('keeps the first link alive after a reminder', async () => {
      const workflow = await sendWorkflow(agency);
      const firstLink = await followMailedLink(server, workflow.signers[0]);
      await runAction(workflow, 'remind');
      const secondLink = await followMailedLink(server, workflow.signers[0]);
      expect([
        (await firstLink.open()).status,
        (await secondLink.open()).status,
      ]).toEqual([200, 200]);
    });

    test('revokes the old link when it is resent to a corrected address', async () => {
      const workflow = await sendWorkflow(agency);
      const [signer] = workflow.signers;
      const oldLink = await followMailedLink(server, signer);
      const email = createEmail();
      await runAction(workflow, 'resend', { signerId: signer.id, email });
      const newLink = await followMailedLink(server, { email });
      expect([
        (await oldLink.sign()).status,
        (await newLink.sign()).status,
      ]).toEqual([404, 200]);
    });

    const inPersonValues = { signers: [{ name: 'Ana', inPerson: true }] };

    async function startInPerson(workflow) {
      const signerId = workflow.signers[0].id;
      const { body } = await runAction(workflow, 'in-person', { signerId });
      return createSignerClient(server, body.token);
    }

    test('names the host of a signature made in person', async () => {
      const workflow = await sendWorkflow(agency, inPersonValues);
      await (await startInPerson(workflow)).sign();
      expect(
        await readPdfText(
          await manager.ok.get(`/workflows/${workflow.id}/pdf`),
        ),
      ).toContain('In person, on a device handed over by Daniel Okafor');
    });

    test('lets a signer with no address sign in person after declining', async () => {
      const workflow = await sendWorkflow(agency, inPersonValues);
      await (await startInPerson(workflow)).decline('Not today.');
      await (await startInPerson(workflow)).sign();
      expect((await reload(workflow)).status).toBe('completed');
    });

    test('lets nobody sign in person before their turn', async () => {
      const workflow = await sendWorkflow(agency, {
        signers: [buildSigner(), buildSigner()],
        inOrder: true,
      });
      const reply = await runAction(workflow, 'in-person', {
        signerId: workflow.signers[1].id,
      });
      expect(reply.status).toBe(409);
    });
  });

  describe('a completed workflow', () => {
    const completeConsent = async daysLeft =>
      completeWorkflow(
        await sendWorkflow(agency, {
          expiresOn: addDays(agency.today, daysLeft),
        }),
      );

    async function isListedAsExpiring({ id }) {
      const { items } = await manager.ok.get('/workflows', {
        status: 'expiring',
      });
      return items.some(item => item.id === id);
    }

    test("shows the signer's answer on the form, in place of the staff's suggestion", async () => {
      const draft = await createWorkflow(agency);
      const formPath = `/forms/${draft.formInstanceId}`;
      await manager.ok.patch(formPath, { values: { remarks: 'No allergies' } });
      await runAction(draft, 'send');
      const link = await followMailedLink(server, draft.signers[0]);
      await link.sign({ values: { remarks: 'Bee stings' } });
      expect(
        await readPdfText(await agency.dsp.ok.get(`${formPath}/pdf`)),
      ).toContain('Remarks Bee stings Guardian Carmen Rivera');
    });

    test("hides the signer's answers from those who may not read its PDF", async () => {
      const { documentId, formInstanceId } = await completeWorkflow(
        await sendWorkflow(agency),
      );
      await manager.ok.patch(`/documents/${documentId}`, { restricted: true });
      expect(
        (await agency.dsp.ok.get(`/forms/${formInstanceId}`)).signatures,
      ).toEqual([]);
    });

    test("doesn't export a PDF that the caller may not read", async () => {
      const signed = await completeWorkflow(await sendWorkflow(agency));
      const documentPath = `/documents/${signed.documentId}`;
      await manager.ok.patch(documentPath, { restricted: true });
      const clerk = await addColleague(agency, [agency.client]);
      const permissions = ['form-manage'];
      await agency.admin.ok.patch(`/staff/${clerk.id}`, { permissions });
      expect((await clerk.get(`/workflows/${signed.id}/pdf`)).status).toBe(404);
    });

    test('can be renamed', async () => {
      const { id } = await completeWorkflow(await sendWorkflow(agency));
      expect(
        (await manager.ok.patch(`/workflows/${id}`, { name: 'June trip' }))
          .name,
      ).toBe('June trip');
    });

    test('voids its filed PDF when it is voided', async () => {
      const workflow = await completeWorkflow(await sendWorkflow(agency));
      await runAction(workflow, 'void', { reason: 'Consent withdrawn' });
      const document = await manager.ok.get(
        `/documents/${workflow.documentId}`,
      );
      expect(document.voidReason).toBe('Consent withdrawn');
    });

    test.each([
      [30, true],
      [31, false],
    ])(
      'with %i days left is listed as expiring: %s',
      async (daysLeft, expected) => {
        expect(await isListedAsExpiring(await completeConsent(daysLeft))).toBe(
          expected,
        );
      },
    );

    test('stops expiring once its client is discharged', async () => {
      const client = await addClient(agency.admin, [manager]);
      const consent = await completeWorkflow(
        await sendWorkflow(
          { ...agency, client },
          { expiresOn: addDays(agency.today, 10) },
        ),
      );
      await agency.admin.ok.post(`/clients/${client.id}/discharge`, {});
      expect(await isListedAsExpiring(consent)).toBe(false);
    });

    test('stops expiring once its renewal is signed', async () => {
      const consent = await completeConsent(10);
      const { body: renewal } = await runAction(consent, 'renew');
      await completeWorkflow((await runAction(renewal, 'send')).body);
      expect(await isListedAsExpiring(consent)).toBe(false);
    });

    test("keeps expiring if its renewal was changed to another client's form", async () => {
      const consent = await completeConsent(10);
      const { body: renewal } = await runAction(consent, 'renew');
      const client = await addClient(agency.admin, [manager]);
      const { id: formInstanceId } = await createForm({ ...agency, client });
      await manager.ok.patch(`/workflows/${renewal.id}`, { formInstanceId });
      await completeWorkflow((await runAction(renewal, 'send')).body);
      expect(await isListedAsExpiring(consent)).toBe(true);
    });
  });

  describe("the signature status of a DSP's form", () => {
    const readStatus = async ({ formInstanceId }) =>
      (await agency.dsp.ok.get(`/forms/${formInstanceId}`)).signatureStatus;

    test('is pending after sending', async () => {
      expect(await readStatus(await sendWorkflow(agency))).toBe('pending');
    });

    test('is signed after the last signature', async () => {
      const workflow = await completeWorkflow(await sendWorkflow(agency));
      expect(await readStatus(workflow)).toBe('signed');
    });

    test('is voided after the consent is withdrawn', async () => {
      const workflow = await completeWorkflow(await sendWorkflow(agency));
      await runAction(workflow, 'void', { reason: 'Consent withdrawn' });
      expect(await readStatus(workflow)).toBe('voided');
    });

    test('is listed as declined after a refusal', async () => {
      const { signers, formInstanceId } = await sendWorkflow(agency);
      await (await followMailedLink(server, signers[0])).decline('Not yet.');
      const { items } = await agency.dsp.ok.get('/forms');
      expect(
        items.find(({ id }) => id === formInstanceId).signatureStatus,
      ).toBe('declined');
    });
  });

  describe('an account with the signer role', () => {
    let guardian, workflow;

    beforeEach(async () => {
      guardian = await addMember(server, agency.admin, {
        displayName: 'Carmen Rivera',
        role: 'signer',
      });
      workflow = await sendWorkflow(agency, {
        signers: [buildSigner({ email: guardian.email }), buildSigner()],
      });
    });

    test('lists only what it was asked to sign', async () => {
      const { items } = await guardian.ok.get('/signature-requests');
      expect(items).toMatchObject([
        { id: workflow.signers[0].id, title: 'Outing consent' },
      ]);
    });

    test("cannot start another signer's request", async () => {
      const reply = await guardian.post(
        `/signature-requests/${workflow.signers[1].id}/start`,
      );
      expect(reply.status).toBe(404);
    });

    test('loses the request when it is resent to another address', async () => {
      await runAction(workflow, 'resend', {
        signerId: workflow.signers[0].id,
        email: createEmail(),
      });
      expect((await guardian.ok.get('/signature-requests')).items).toEqual([]);
    });
  });
});
