import pick from 'lodash/pick.js';
import {
  chooseReviewers,
  listExcludedStaffIds,
  urgentSeverities,
} from '../../../rules/incidents.js';
import { createActiveCaseloadFilter } from '../caseloads/queries.js';
import { composeStaffMail } from '../mail/composeStaffMail.js';
import { queueMails } from '../mail/sendMail.js';
import { findMembersWithPermission } from '../staff/members.js';
import { incidentType } from './recordType.js';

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
  const excludedStaffIds = listExcludedStaffIds(incident, reviewers);
  await context.orgStore.incidents.updateWhere(
    { id: incident.id },
    {
      reviewers: reviewers.map(member => pick(member, 'id', 'displayName')),
      excludedStaffIds,
    },
  );
  await context.orgStore.tasks.updateWhere(
    { incidentId: incident.id },
    { excludedStaffIds },
  );
  if (urgentSeverities.includes(incident.severity)) {
    await queueMails(
      context,
      'urgentIncident',
      reviewers.map(({ id }) => ({ staffId: id, incidentId: incident.id })),
      { excludedStaffIds },
    );
  }
}

/** The mail says nothing of the client or of what happened. */
export const composeIncidentMail = (context, { staffId, incidentId }) =>
  composeStaffMail(context, {
    staffId,
    messageKey: 'mail.urgentIncident',
    path: `incidents/${incidentId}`,
  });
