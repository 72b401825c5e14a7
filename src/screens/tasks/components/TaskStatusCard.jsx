import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import SyncPill from '../../../components/common/SyncPill';
import { useSetTaskDone } from '../useSetTaskDone';
import DuePill from './DuePill';

const TaskStatusCard = ({ task }) => {
  const { t } = useTranslation();
  const setTaskDone = useSetTaskDone();
  const isDone = task.status === 'done';
  return (
    <Card>
      <Row wraps>
        <DuePill task={task} />
        <SyncPill record={task} />
        <AppText variant="caption">
          {t('tasks.createdBy', { name: task.creatorName })}
        </AppText>
      </Row>
      <Button
        variant="secondary"
        icon={isDone ? 'restore' : 'check-circle-outline'}
        label={t(isDone ? 'tasks.reopen' : 'tasks.complete')}
        onPress={() => setTaskDone(task, !isDone)}
      />
    </Card>
  );
};

export default TaskStatusCard;
