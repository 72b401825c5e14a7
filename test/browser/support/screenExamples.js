// Each `build` function returns the params of screens, by path, from the demo agency.
import { demoLogins } from '../../../dev/demo/logins.js';
import { addDays } from '../../../rules/time.js';
import {
  createEmail,
  readLink,
  readLinkToken,
  takeMail,
} from '../../support/accounts.js';

async function findFirstId(user, path, query) {
  const { items } = await user.ok.get(path, query);
  return { id: items[0].id };
}

export async function takeToken(server, email) {
  return { token: readLinkToken(readLink(await takeMail(server, email))) };
}

export async function buildEntryExamples({ server, users: { admin } }) {
  const invitedEmail = createEmail();
  await admin.ok.post('/staff', {
    displayName: 'Noor Haddad',
    role: 'dsp',
    email: invitedEmail,
  });
  const { email } = demoLogins.eveningDsp;
  await admin.ok.post('/auth/forgot-password', { email });
  return {
    'forgot-password': {},
    'switch-user': {},
    'invite/:token': await takeToken(server, invitedEmail),
    'reset-password/:token': await takeToken(server, email),
    'sign-in': {},
  };
}

/** Leaves the DSP on a running shift. */
export async function buildFieldExamples({ users: { dsp }, clients, now }) {
  const { occurrences } = await dsp.ok.get('/field-data');
  const group = occurrences.findLast(({ groupId }) => groupId);
  const visit = occurrences.findLast(({ groupId }) => !groupId);
  const clientId = clients.ana.id;
  const shift = await dsp.ok.post('/shifts', {
    assignmentId: group.assignmentId,
    occurrenceStart: group.occurrenceStart,
    clientId,
    clockInAt: now,
    manual: true,
    reason: 'No signal indoors.',
  });
  return {
    home: {},
    schedule: {},
    'shifts/:id/active': { id: shift.id },
    'shifts/start': { occurrenceId: visit.id },
    'schedule/roster': { occurrenceId: group.id },
    'clients/:clientId/entries': { clientId, shiftId: shift.id },
    'case-notes/new': {},
    'incidents/new': {},
  };
}

export async function buildManagerExamples({ users: { manager } }) {
  return {
    home: {},
    'signature-requests/:id': await findFirstId(manager, '/signature-requests'),
  };
}

export async function buildAdminExamples({ users: { admin }, clients, today }) {
  const clientId = clients.ana.id;
  const submitted = { status: 'submitted' };
  const payer = await findFirstId(admin, '/payers');
  const template = await findFirstId(admin, '/form-templates');
  const document = await findFirstId(admin, `/clients/${clientId}/documents`);
  return {
    schedule: {},
    'clients/:id': { id: clientId },
    'shifts/:id': await findFirstId(admin, '/shifts', { status: 'flagged' }),
    'service-logs/:id': await findFirstId(admin, '/service-logs', submitted),
    'case-notes': {},
    'case-notes/:id': await findFirstId(admin, '/case-notes', submitted),
    incidents: {},
    'incidents/:id': await findFirstId(admin, '/incidents', submitted),
    'documents/:id': document,
    'documents/:id/details': document,
    'schedule/pictures/:clientId': { clientId },
    'attendance/:by/:personId/:from/:to': {
      by: 'client',
      personId: clientId,
      from: addDays(today, -2),
      to: today,
    },
    'timesheets/:id': await findFirstId(admin, '/timesheets', submitted),
    'billing/:id': await findFirstId(admin, '/billing-cycles'),
    'forms/:id': await findFirstId(admin, '/forms'),
    'forms/templates/:id': template,
    'admin/templates/:id/:language': { ...template, language: 'es' },
    'workflows/:id': await findFirstId(admin, '/workflows', { status: 'sent' }),
    'payers/:id': payer,
    'service-terms/:id?': { payerId: payer.id },
  };
}

export async function createSpanishDraft({ users: { spanishDsp } }) {
  const { id: clientId } = await findFirstId(spanishDsp, '/clients');
  const { id } = await spanishDsp.ok.post('/case-notes', {
    clientId,
    body: 'Llamada con la familia.',
  });
  return { id };
}
