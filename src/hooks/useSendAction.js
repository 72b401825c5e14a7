import { useRecordAction } from '../api/recordsApi';

/** Returns `sendAction(action, body?)`, which posts to `<path>/<id>/<action>`. */
export function useSendAction({ path }, id) {
  const sendRecordAction = useRecordAction();
  return (action, body) => sendRecordAction({ ...body, path, id, action });
}
