import { addDays } from '../../../rules/time.js';
import { toStaffRow } from '../../../server/features/staff/members.js';

/** Written to the store, because the memory mailer would deliver the invitation. */
const addMemberWithFailedInvitation = ({ server, users }) =>
  server.runtime.transact(users.admin.orgId, async ({ store, now }) => {
    const member = await store.staff.insert(
      toStaffRow({
        displayName: 'Omar Haddad',
        firstName: 'Omar',
        lastName: 'Haddad',
        email: 'omar@mapel.example',
        role: 'dsp',
        language: 'en',
        invitedAt: now,
      }),
    );
    await store.mails.insert({
      template: 'invitation',
      data: { staffId: member.id },
      status: 'failed',
      attemptCount: 3,
      lastAttemptAt: now,
      recipient: member.email,
      lastError: '550 Recipient address rejected: domain not found',
    });
  });

/** Adds a new intake, a discharged client and a mistyped invitation. */
export default async function seedAdministration(demo) {
  const { admin } = demo.users;
  await admin.ok.post('/clients', {
    displayName: 'Wendell Price',
    firstName: 'Wendell',
    lastName: 'Price',
    dob: '1998-08-21',
    programCodes: ['Level One'],
  });
  const formerClient = await admin.ok.post('/clients', {
    displayName: 'Yvonne Carter',
    firstName: 'Yvonne',
    lastName: 'Carter',
    dob: '1959-02-14',
  });
  await admin.ok.post(`/clients/${formerClient.id}/discharge`, {
    dischargedOn: addDays(demo.today, -45),
  });
  await addMemberWithFailedInvitation(demo);
}
