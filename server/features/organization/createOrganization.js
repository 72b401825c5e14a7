import { randomUUID } from 'node:crypto';
import { recordAudit } from '../audit/recordAudit.js';
import { createInvitationUrl } from '../auth/invitations.js';
import { toStaffRow } from '../staff/members.js';
import { toServiceRow } from './services.js';

// Common HCPCS codes, as a starting point that the organization edits.
const starterServices = [
  { code: 'T1019', name: 'Personal care' },
  { code: 'S5150', name: 'Respite' },
  { code: 'T2017', name: 'Residential habilitation' },
  { code: 'H2015', name: 'Community support' },
  { code: 'T2021', name: 'Day habilitation', evvRequired: false },
  { code: 'T2019', name: 'Supported employment', evvRequired: false },
];

/** Creates an organization with its first admin, who joins by `invitationUrl`. */
export function createOrganization(runtime, input) {
  const { name, timezone, adminName, adminEmail } = input;
  const id = randomUUID();
  return runtime.transact(id, async context => {
    const { store, now } = context;
    const organization = await store.organizations.insert({
      id,
      name,
      timezone,
    });
    const admin = await store.staff.insert(
      toStaffRow({
        displayName: adminName,
        email: adminEmail,
        role: 'admin',
        language: organization.defaultLanguage,
        invitedAt: now,
      }),
    );
    await store.services.insertMany(starterServices.map(toServiceRow));
    await context.emitEvent('organization.created', { organization });
    await recordAudit(context, { action: 'organization.create', recordId: id });
    const invitationUrl = await createInvitationUrl(context, admin.id);
    return { organization, invitationUrl };
  });
}
