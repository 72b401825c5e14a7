import { useRecordAction } from '../../../api/recordsApi';
import { workflowType } from '../recordTypes';

/** Returns `runAction(action, body)`, which posts to `/workflows/<id>/<action>`. */
export function useWorkflowAction(id) {
  const sendAction = useRecordAction();
  return (action, body) =>
    sendAction({ ...body, path: workflowType.path, id, action });
}
