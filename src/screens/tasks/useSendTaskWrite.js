import { useTaskRequest } from '../../api/tasksApi';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWorkspace } from '../../hooks/useWorkspace';
import { isRefusal } from '../../sync/outbox';

/**
 * Returns `sendTaskWrite(write)`. It asks the server first, so that a form can
 * show a refusal beside its field, and uses the outbox if there is no answer.
 */
export function useSendTaskWrite() {
  const { outbox } = useWorkspace();
  const isOnline = useIsOnline();
  const sendRequest = useTaskRequest();

  return function sendTaskWrite(write) {
    const hasUnsentWrite = outbox
      .getSnapshot()
      .pending.some(item => item.recordId === write.recordId);
    if (!isOnline || hasUnsentWrite) {
      return outbox.enqueue(write);
    }
    return sendRequest(write.request).catch(error => {
      if (isRefusal(error)) {
        throw error;
      }
      return outbox.enqueue(write);
    });
  };
}
