import difference from 'lodash/difference.js';
import pick from 'lodash/pick.js';
import { chooseReviewers, urgentSeverities } from '../../../rules/incidents.js';
import { createActiveCaseloadFilter } from '../caseloads/queries.js';
import { queueMail } from '../mail/sendMail.js';
import { findMembersWithPermission } from '../staff/members.js';
import { incidentType } from './recordType.js';

const toIds = members => members.map(member => member.id);

async function findCandidates(context, clientId) {
  const caseloads = await context.orgStore.caseloads.findAll({
    where: { clientId, ...createActiveCaseloadFilter(context.today) },
    fields: ['staffId'],
  });
  const careTeamIds = new Set(caseloads.map(caseload => caseload.staffId));
  const members = await findMembersWithPermission(
    context,
    incidentType.reviewPermission,
  );
  return {
    managers: members.filter(
      ({ id, role }) => role === 'case_manager' && careTeamIds.has(id),
    ),
    admins: members.filter(({ role }) => role === 'admin'),
  };
}

/** Sends a submitted `incident` to its reviewers, and hides it from involved staff. */
export async function assignReviewers(context, incident) {
  const reviewers = chooseReviewers(
    incident,
    await findCandidates(context, incident.clientId),
  );
  const excludedIds = difference(toIds(incident.involvedStaff), [
    incident.reporterId,
    ...toIds(reviewers),
  ]);
  await context.orgStore.incidents.updateWhere(
    { id: incident.id },
    {
      reviewers: reviewers.map(member => pick(member, 'id', 'displayName')),
      excludedStaffIds: excludedIds,
    },
  );
  if (urgentSeverities.includes(incident.severity)) {
    for (const staffId of toIds(reviewers)) {
      await queueMail(context, 'urgentIncident', {
        staffId,
        incidentId: incident.id,
      });
    }
  }
}

/** The mail says nothing of the client or of what happened. */
export async function composeIncidentMail(context, { staffId, incidentId }) {
  const { store, runtime, parts, organization } = context;
  const member = await store.staff.get(staffId);
  if (!member.active) {
    return null;
  }
  const translate = runtime.getTranslator(member.language);
  const values = {
    name: member.displayName,
    organization: organization.name,
    url: `${parts.settings.publicUrl}/app/incidents/${incidentId}`,
  };
  return {
    to: { name: member.displayName, address: member.email },
    subject: translate('mail.urgentIncident.subject'),
    text: translate('mail.urgentIncident.text', values),
  };
}
