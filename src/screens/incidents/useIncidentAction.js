import { useRecordAction } from '../../api/recordsApi';
import { incidentType } from './incidentType';

/** Returns `sendAction(action, body?)` for a submitted `incident`. */
export function useIncidentAction({ id }) {
  const sendRecordAction = useRecordAction();
  return (action, body) =>
    sendRecordAction({ ...body, path: incidentType.path, id, action });
}
