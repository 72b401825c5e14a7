import { useTranslation } from 'react-i18next';
import { useScheduledAlerts } from '../../../hooks/useScheduledAlerts';
import { useOwnTasks } from '../useOwnTasks';

/** An alert leaves out the task's title, which a locked screen would show. */
const TaskAlerts = () => {
  const { t } = useTranslation();
  const alerts = useOwnTasks()
    .data?.openItems.filter(task => task.dueAt)
    .map(task => ({
      id: task.id,
      at: task.dueAt,
      title: t('tasks.alertTitle'),
      body: t('tasks.alertBody'),
    }));
  useScheduledAlerts('tasks', alerts);
  return null;
};

export default TaskAlerts;
