import pick from 'lodash/pick.js';
import { addMinutes } from '../../rules/time.js';
import { addMember, setUpOrganization, takeMail } from '../support/accounts.js';
import { addClient, createAgency } from '../support/agency.js';
import {
  createDraftIncident,
  createSubmittedIncident,
} from '../support/clientRecords.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { readPdfText } from '../support/readPdf.js';
import { getMinutesAgo } from '../support/visits.js';

const toReference = member => pick(member, 'id', 'displayName');
const toPath = (incident, action = '') =>
  `/incidents/${incident.id}${action && `/${action}`}`;

describeOnEachStore('incidents', server => {
  let agency, admin, manager, dsp, colleague;

  beforeAll(async () => {
    agency = await createAgency(server);
    ({ admin, manager, dsp } = agency);
    colleague = await addMember(server, admin, {
      displayName: 'Luis Hernández',
      role: 'dsp',
    });
  });

  beforeEach(async () => {
    agency.client = await addClient(admin, [manager, dsp, colleague]);
  });

  const getSubmitErrorFields = async values => {
    const incident = await createDraftIncident(agency, values);
    const { body } = await dsp.post(toPath(incident, 'submit'));
    return Object.keys(body.fields);
  };

  describe('the audit trail of an involved admin', () => {
    const listReporterActions = async () => {
      const query = { staffId: dsp.id, clientId: agency.client.id };
      const { items } = await admin.ok.get('/audit', query);
      return items.map(entry => entry.action);
    };

    test("leaves out the reporter's follow-up task", async () => {
      const { id: incidentId, clientId } = await createSubmittedIncident(
        agency,
        {
          involvedStaff: [toReference(admin)],
        },
      );
      await dsp.ok.post('/tasks', {
        incidentId,
        clientId,
        title: 'Call the county',
      });
      expect(await listReporterActions()).toEqual([]);
    });

    test("keeps the entries of another record with the incident's id", async () => {
      const { id } = await dsp.ok.get(`/clients/${agency.client.id}`);
      await createDraftIncident(agency, {
        id,
        involvedStaff: [toReference(admin)],
      });
      expect(await listReporterActions()).toEqual(['client.open']);
    });
  });

  describe('writing', () => {
    test('submitting names each missing field', async () => {
      expect(
        await getSubmitErrorFields({
          type: null,
          severity: null,
          occurredAt: null,
          narrative: '',
        }),
      ).toEqual(['type', 'severity', 'occurredAt', 'narrative']);
    });

    test("discovery can't come before the incident", async () => {
      const discoveredAt = getMinutesAgo(agency, 60);
      expect(await getSubmitErrorFields({ discoveredAt })).toEqual([
        'discoveredAt',
      ]);
    });

    test("an incident can't be in the future", async () => {
      const occurredAt = getMinutesAgo(agency, -60);
      expect(await getSubmitErrorFields({ occurredAt })).toEqual([
        'occurredAt',
      ]);
    });

    test('a device whose clock is ahead can still submit', async () => {
      const occurredAt = getMinutesAgo(agency, -60);
      const incident = await createDraftIncident(agency, { occurredAt });
      const headers = { 'x-device-time': occurredAt };
      const reply = await dsp.post(toPath(incident, 'submit'), {}, headers);
      expect(reply.status).toBe(200);
    });

    test("serviceDate follows occurredAt, in the organization's zone", async () => {
      const incident = await createDraftIncident(agency);
      const { serviceDate } = await dsp.ok.patch(toPath(incident), {
        occurredAt: '2026-03-02T03:00:00Z',
      });
      expect(serviceDate).toBe('2026-03-01');
    });

    test("an injury's region must be on its side of the body", async () => {
      const { body } = await dsp.post('/incidents', {
        clientId: agency.client.id,
        injuries: [{ side: 'back', region: 'chest', kind: 'cut' }],
      });
      expect(Object.keys(body.fields)).toEqual(['injuries.0.region']);
    });
  });

  describe('routing', () => {
    test("it goes to the client's case manager", async () => {
      const { reviewers } = await createSubmittedIncident(agency);
      expect(reviewers).toEqual([toReference(manager)]);
    });

    test('with no case manager it goes to the admins', async () => {
      const client = await addClient(admin, [dsp]);
      const incident = await createSubmittedIncident({ ...agency, client });
      expect(incident.reviewers).toEqual([toReference(admin)]);
    });

    test('one that involves the case manager goes to an admin', async () => {
      const involvedStaff = [toReference(manager)];
      const incident = await createSubmittedIncident(agency, { involvedStaff });
      expect(incident.reviewers).toEqual([toReference(admin)]);
    });

    test("an involved case manager can't read it", async () => {
      const involvedStaff = [toReference(manager)];
      const incident = await createSubmittedIncident(agency, { involvedStaff });
      expect((await manager.get(toPath(incident))).status).toBe(404);
    });

    test('a case manager who is named in a returned report loses it at once', async () => {
      const incident = await createSubmittedIncident(agency);
      await manager.ok.post(toPath(incident, 'reject'), { reason: 'Who?' });
      await dsp.ok.patch(toPath(incident), {
        involvedStaff: [toReference(manager)],
      });
      expect((await manager.get(toPath(incident))).status).toBe(404);
    });

    test('an involved case manager sees only their own follow-up tasks', async () => {
      const incident = await createSubmittedIncident(agency, {
        involvedStaff: [toReference(manager)],
      });
      const followUp = { incidentId: incident.id, clientId: incident.clientId };
      await admin.ok.post('/tasks', { ...followUp, title: 'Interview Maya' });
      await admin.ok.post('/tasks', {
        ...followUp,
        title: 'Retake training',
        assigneeId: manager.id,
      });
      const { items } = await manager.ok.get(
        '/tasks',
        pick(incident, 'clientId'),
      );
      expect(items.map(task => task.title)).toEqual(['Retake training']);
    });

    test("the only case manager's report about the only admin is hidden from that admin", async () => {
      const incident = await createSubmittedIncident(
        { ...agency, dsp: manager },
        { involvedStaff: [toReference(admin)] },
      );
      expect((await admin.get(toPath(incident))).status).toBe(404);
    });

    test('with every reviewer involved, an admin can still review it', async () => {
      const involvedStaff = [manager, admin].map(toReference);
      const incident = await createSubmittedIncident(agency, { involvedStaff });
      expect((await admin.post(toPath(incident, 'review'))).status).toBe(200);
    });

    describe('from an admin about the only other reviewer', () => {
      let reporter, involvedAdmin, incident;

      beforeAll(async () => {
        reporter = await setUpOrganization(server, {
          name: 'Casa Peña',
          timezone: 'UTC',
          admin: { displayName: 'Ruth' },
        });
        involvedAdmin = await addMember(server, reporter, {
          displayName: 'Noor',
          role: 'admin',
        });
        incident = await createSubmittedIncident(
          { server, dsp: reporter, client: await addClient(reporter, []) },
          { involvedStaff: [toReference(involvedAdmin)] },
        );
      });

      test('it is hidden from that reviewer', async () => {
        expect((await involvedAdmin.get(toPath(incident))).status).toBe(404);
      });

      test('its reporter can review it', async () => {
        expect((await reporter.post(toPath(incident, 'review'))).status).toBe(
          200,
        );
      });
    });

    test("another DSP on the care team can't read it", async () => {
      const incident = await createSubmittedIncident(agency);
      expect((await colleague.get(toPath(incident))).status).toBe(404);
    });

    test('an urgent one mails a link, and no client details', async () => {
      const ownAgency = await createAgency(server);
      const incident = await createSubmittedIncident(ownAgency, {
        severity: 'critical',
      });
      const { subject, text } = await takeMail(server, ownAgency.manager.email);
      expect(text).toContain(`/app/incidents/${incident.id}`);
      expect(subject + text).not.toMatch(/Ana|Rivera|slipped|fall/);
    });

    test('a medium one queues no mail', async () => {
      const countMails = () =>
        server.runtime.transact(admin.orgId, ({ store }) =>
          store.mails.count({ template: 'urgentIncident' }),
        );
      const initialCount = await countMails();
      await createSubmittedIncident(agency);
      expect(await countMails()).toBe(initialCount);
    });
  });

  describe('review', () => {
    test('closing records the outcome in the history', async () => {
      const incident = await createSubmittedIncident(agency);
      await manager.ok.post(toPath(incident, 'review'));
      expect(
        await manager.ok.post(toPath(incident, 'close'), { reason: 'Healed' }),
      ).toMatchObject({
        status: 'closed',
        history: [
          { action: 'submit' },
          { action: 'review' },
          { action: 'close', reason: 'Healed' },
        ],
      });
    });

    test("it can't be closed before it is reviewed", async () => {
      const incident = await createSubmittedIncident(agency);
      expect((await manager.post(toPath(incident, 'close'))).status).toBe(409);
    });

    test("its reporter can't review it, even after someone corrected it", async () => {
      await addMember(server, admin, {
        displayName: 'Hannah Lindqvist',
        role: 'case_manager',
      });
      const incident = await createSubmittedIncident({
        ...agency,
        dsp: manager,
      });
      await admin.ok.post(toPath(incident, 'reject'), { reason: 'Where?' });
      await admin.ok.patch(toPath(incident), { location: 'Kitchen' });
      await admin.ok.post(toPath(incident, 'submit'));
      const { body } = await manager.post(toPath(incident, 'review'));
      expect(body.code).toBe('self_approval');
    });

    test('who was told can be added after submitting', async () => {
      const incident = await createSubmittedIncident(agency);
      const notification = { name: 'Carmen', at: getMinutesAgo(agency, 1) };
      const { notifications } = await dsp.ok.post(
        toPath(incident, 'notifications'),
        notification,
      );
      expect(notifications).toEqual([notification]);
    });

    test('the PDF holds the narrative, injuries, notifications and deadline', async () => {
      const incident = await createSubmittedIncident(agency, {
        severity: 'high',
        injuries: [{ side: 'front', region: 'right_knee', kind: 'bruise' }],
        notifications: [{ name: 'Carmen', at: getMinutesAgo(agency, 0) }],
      });
      const pdf = await manager.ok.get(toPath(incident, 'pdf'));
      expect(await readPdfText(pdf)).toMatch(
        /slipped by the sink.*1\. Bruise Right knee, front.*Carmen.*Not reported yet/,
      );
    });
  });

  describe('deadlines', () => {
    const listUnreportedIds = async () => {
      const { items } = await manager.ok.get('/incidents/unreported');
      return items
        .filter(incident => incident.clientId === agency.client.id)
        .map(incident => incident.id);
    };

    test('by default a high incident is due 24 hours after discovery', async () => {
      const discoveredAt = getMinutesAgo(agency, 10);
      const { deadlines } = await createSubmittedIncident(agency, {
        severity: 'high',
        occurredAt: getMinutesAgo(agency, 300),
        discoveredAt,
      });
      expect(deadlines).toMatchObject([
        { dueAt: addMinutes(discoveredAt, 24 * 60) },
      ]);
    });

    test('unreported incidents are listed by their next deadline', async () => {
      const createUrgent = minutesAgo =>
        createSubmittedIncident(agency, {
          severity: 'high',
          occurredAt: getMinutesAgo(agency, minutesAgo),
        });
      const later = await createUrgent(10);
      const sooner = await createUrgent(600);
      await createSubmittedIncident(agency, { severity: 'low' });
      expect(await listUnreportedIds()).toEqual([sooner.id, later.id]);
    });

    test('a new rule applies to an incident that is already open', async () => {
      const incident = await createSubmittedIncident(agency, {
        type: 'restraint',
      });
      await admin.ok.post('/deadline-rules', {
        name: 'State system',
        types: ['restraint'],
        hours: 72,
      });
      expect(await listUnreportedIds()).toEqual([incident.id]);
    });

    test('recording a report stops only that countdown', async () => {
      const rule = await admin.ok.post('/deadline-rules', {
        name: 'County board',
        types: ['abuse'],
        hours: 4,
      });
      const incident = await createSubmittedIncident(agency, {
        type: 'abuse',
        severity: 'high',
      });
      expect(
        await manager.ok.post(toPath(incident, 'report'), { ruleId: rule.id }),
      ).toMatchObject({
        reports: [{ name: 'County board', staffName: manager.displayName }],
        deadlines: [{ name: 'State or county agency' }],
      });
    });

    test("a report can't be dated before the incident", async () => {
      const incident = await createSubmittedIncident(agency, {
        severity: 'high',
      });
      const { body } = await manager.post(toPath(incident, 'report'), {
        at: getMinutesAgo(agency, 60),
      });
      expect(body.code).toBe('report_before_incident');
    });

    test("a rule can't be left with no time limit", async () => {
      const { items } = await admin.ok.get('/deadline-rules');
      const reply = await admin.patch(`/deadline-rules/${items[0].id}`, {
        hours: null,
      });
      expect(reply.status).toBe(400);
    });

    test("a case manager can't add a rule", async () => {
      const rule = { name: 'County board', hours: 4 };
      expect((await manager.post('/deadline-rules', rule)).status).toBe(403);
    });
  });
});
