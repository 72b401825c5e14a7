import { useTranslation } from 'react-i18next';
import { isOverdue } from '../../../../rules/tasks';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';

/** It draws nothing for an open task with no due date. */
const DuePill = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const now = useNow();
  if (task.status === 'done') {
    const label = t('tasks.doneOn', { day: format.toDay(task.completedAt) });
    return <StatusPill tone="good" icon="check-circle-outline" label={label} />;
  }
  if (!task.dueAt) {
    return null;
  }
  const due = {
    day: format.toMonthDay(task.dueAt),
    time: format.toTime(task.dueAt),
  };
  return isOverdue(task, now) ? (
    <StatusPill
      tone="bad"
      icon="alert-circle-outline"
      label={t('tasks.overdueSince', due)}
    />
  ) : (
    <StatusPill icon="clock-outline" label={t('tasks.dueOn', due)} />
  );
};

export default DuePill;
