import { incidentTransitions } from '../../../rules/incidents.js';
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
  deriveFields: ({ organization }, { occurredAt, createdAt }) => ({
    serviceDate: toLocalDate(occurredAt ?? createdAt, organization.timezone),
  }),
  async present(context, record) {
    const [incident] = await attachDeadlines(context, [record]);
    return incident;
  },
};
