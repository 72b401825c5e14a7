import {
  canManageMember,
  canNameApprover,
} from '../../../rules/accessChanges.js';
import { getRolePermissions } from '../../../rules/permissions.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { recordAudits } from '../audit/recordAudit.js';
import { revokeLinkTokens } from '../auth/linkTokens.js';
import { queueMail, queueMails } from '../mail/sendMail.js';
import { toStaffRow } from './members.js';
import { requireGrant } from './permissionChanges.js';
import { staffStatusFilters } from './statuses.js';

export const revokeInvitations = (context, staffId) =>
  revokeLinkTokens(context, 'invitation', staffId);

export async function inviteMember(context) {
  const { store, actor, organization, body, now } = context;
  if (!canManageMember(actor, body)) {
    throw new ForbiddenError('admin_only');
  }
  requireGrant(
    actor,
    getRolePermissions(body.role, organization.rolePermissions),
  );
  if (body.approverId) {
    if (!canNameApprover(actor, body, body.approverId)) {
      throw new ForbiddenError('admin_only');
    }
    await store.staff.get(body.approverId);
  }
  const member = await store.staff.insert(
    toStaffRow({
      language: organization.defaultLanguage,
      ...body,
      invitedAt: now,
    }),
  );
  await queueMail(context, 'invitation', { staffId: member.id });
  return member;
}

/** Queues an invitation. Earlier links stop working, and failed mails aren't retried. */
export async function replaceInvitation(context, staffId) {
  const { mails } = context.orgStore;
  const failedMails = await mails.findAll({
    where: { template: 'invitation', status: 'failed' },
    fields: ['data'],
  });
  const mailIds = failedMails
    .filter(({ data }) => data.staffId === staffId)
    .map(({ id }) => id);
  await mails.updateWhere({ id: { in: mailIds } }, { status: 'cancelled' });
  await revokeInvitations(context, staffId);
  await queueMail(context, 'invitation', { staffId });
}

export async function resendInvitation(context) {
  const { store, record, now } = context;
  if (record.accountId) {
    throw new ConflictError('already_joined');
  }
  if (!record.active) {
    throw new ConflictError('member_deactivated');
  }
  await replaceInvitation(context, record.id);
  return store.staff.update(record.id, { invitedAt: now });
}

export async function sendFirstInvitations(context, staffIds) {
  const { store, now } = context;
  await store.staff.updateWhere({ id: { in: staffIds } }, { invitedAt: now });
  await queueMails(
    context,
    'invitation',
    staffIds.map(staffId => ({ staffId })),
  );
  await recordAudits(
    context,
    staffIds.map(recordId => ({ action: 'staff.invite', recordId })),
  );
}

export async function inviteUninvitedMembers(context) {
  const members = await context.store.staff.findAll({
    where: staffStatusFilters.uninvited,
    fields: [],
    forUpdate: true,
  });
  await sendFirstInvitations(
    context,
    members.map(member => member.id),
  );
  return { invited: members.length };
}
