import { incidentStatuses } from '../../../rules/incidents';
import {
  incidentDraftSchema,
  incidentSubmissionSchema,
  incidentTimeFields,
  refuseFutureTimes,
} from '../../../rules/schemas/incidents';
import { getNow } from '../../hooks/useNow';

export const incidentType = {
  name: 'incident',
  path: '/incidents',
  reviewPermission: 'record-review',
  listName: 'incidents',
  screens: { list: 'Incidents', detail: 'Incident', create: 'NewIncident' },
  icon: 'alert-outline',
  statuses: incidentStatuses,
  composeType: 'incident',
  textField: 'narrative',
  draftSchema: incidentDraftSchema,
  submissionSchema: refuseFutureTimes(
    incidentSubmissionSchema,
    incidentTimeFields,
    getNow,
  ),
};

export const severityAppearances = {
  low: { icon: 'signal-cellular-1', tone: 'neutral' },
  medium: { icon: 'signal-cellular-2', tone: 'caution' },
  high: { icon: 'signal-cellular-3', tone: 'bad' },
  critical: { icon: 'alert-octagon', tone: 'bad' },
};
