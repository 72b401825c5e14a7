import sortBy from 'lodash/sortBy';
import { getPendingDeadlines } from '../../../rules/incidentDeadlines';
import { useRecordPages } from '../../api/recordsApi';
import { useFieldData } from '../../hooks/useFieldData';
import { useOverlaidRecords } from '../../hooks/useOutbox';
import { useProfile } from '../../hooks/useProfile';
import { incidentType } from './incidentType';

/** Returns `getDeadlines(incident)`. It uses the device's rules, so works offline. */
export function useDeadlineCalculator() {
  const rules = useFieldData().data?.deadlineRules ?? [];
  const { timezone } = useProfile().organization;
  return incident => getPendingDeadlines(incident, rules, timezone);
}

/** Returns the `query` and `items` of incidents with a deadline, unsent ones too. */
export function useUnreportedIncidents() {
  const getDeadlines = useDeadlineCalculator();
  const query = useRecordPages({ path: '/incidents/unreported' });
  const incidents = useOverlaidRecords(
    incidentType.name,
    query.data?.items,
    query.data?.deliveryMark,
  );
  const getDueAt = incident => getDeadlines(incident)[0]?.dueAt;
  return { query, items: sortBy(incidents.filter(getDueAt), getDueAt) };
}
