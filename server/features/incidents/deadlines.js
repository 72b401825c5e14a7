import sortBy from 'lodash/sortBy.js';
import { getPendingDeadlines } from '../../../rules/incidentDeadlines.js';
import { openIncidentStatuses } from '../../../rules/incidents.js';
import { reviewListFields } from '../review/columns.js';
import { incidentListFields } from './tables.js';

export const findDeadlineRules = ({ orgStore }) =>
  orgStore.deadlineRules.findAll({ sort: 'createdAt' });

/**
 * Returns `incidents`, each with its pending `deadlines`. They aren't stored, so
 * a changed rule applies to every open incident at once.
 */
export async function attachDeadlines(context, incidents) {
  const rules = await findDeadlineRules(context);
  const { timezone } = context.organization;
  return incidents.map(incident => ({
    ...incident,
    deadlines: getPendingDeadlines(incident, rules, timezone),
  }));
}

/** Returns the caller's incidents that have a pending deadline, the soonest first. */
export async function findUnreportedIncidents(context) {
  const openIncidents = await context.store.incidents.findAll({
    where: { status: { in: openIncidentStatuses }, voidedAt: null },
    fields: [...reviewListFields, ...incidentListFields],
  });
  const incidents = await attachDeadlines(context, openIncidents);
  return sortBy(
    incidents.filter(incident => incident.deadlines.length > 0),
    incident => incident.deadlines[0].dueAt,
  );
}
