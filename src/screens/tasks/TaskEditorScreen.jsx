import { useTranslation } from 'react-i18next';
import QueryScreen from '../../components/common/QueryScreen';
import { useClient } from '../../hooks/useClient';
import { useProfile } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import TaskForm from './components/TaskForm';
import { taskType } from './taskType';
import { useOwnTasks } from './useOwnTasks';

/** Edits the task `id`, or creates one, which may follow up an incident. */
const TaskEditorScreen = ({ id, incidentId, clientId }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const clientName = useClient(clientId).data?.displayName;
  const fallback = useOwnTasks().data?.items.find(task => task.id === id);
  const query = useRecord(taskType, id, { fallback });

  if (!id) {
    const assignee = { assigneeId: user.id, assigneeName: user.displayName };
    return (
      <TaskForm task={{ ...assignee, incidentId, clientId, clientName }} />
    );
  }
  return (
    <QueryScreen title={t('tasks.task')} query={query}>
      {task => <TaskForm task={task} onReload={query.refetch} />}
    </QueryScreen>
  );
};

export default TaskEditorScreen;
