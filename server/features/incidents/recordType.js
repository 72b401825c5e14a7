import {
  incidentTransitions,
  listExcludedStaffIds,
} from '../../../rules/incidents.js';
import { incidentSubmissionSchema } from '../../../rules/schemas/incidents.js';
import { toLocalDate } from '../../../rules/time.js';
import { attachDeadlines } from './deadlines.js';

export const incidentType = {
  name: 'incident',
  table: 'incidents',
  path: '/incidents',
  transitions: incidentTransitions,
  authorPermission: 'work-record',
  reviewPermission: 'record-review',
  submissionSchema: incidentSubmissionSchema,
  deriveFields: ({ organization, actor }, incident) => ({
    serviceDate: toLocalDate(
      incident.occurredAt ?? incident.createdAt,
      organization.timezone,
    ),
    // Reviewers can read a returned draft, so naming one takes effect at once.
    excludedStaffIds: listExcludedStaffIds(incident, [actor]),
  }),
  listExcludedIds: incident =>
    listExcludedStaffIds(incident, incident.reviewers),
  async present(context, record) {
    const [incident] = await attachDeadlines(context, [record]);
    return incident;
  },
};
