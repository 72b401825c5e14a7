import { useTranslation } from 'react-i18next';
import { useNotifier } from '../../hooks/useNotifier';
import { getNow } from '../../hooks/useNow';
import { useWorkspace } from '../../hooks/useWorkspace';
import { buildUpdateWrite } from '../../sync/recordWrites';
import { taskType } from './taskType';

/** Returns `setTaskDone(task, isDone)`, which goes through the outbox. */
export function useSetTaskDone() {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const { notifyQueued } = useNotifier();

  return async function setTaskDone(task, isDone) {
    const changes = isDone
      ? { status: 'done', completedAt: getNow() }
      : { status: 'open', completedAt: null };
    await outbox.enqueue(buildUpdateWrite(taskType, task, { changes }));
    notifyQueued(t(isDone ? 'tasks.completed' : 'tasks.reopened'));
  };
}
