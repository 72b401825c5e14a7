import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import SyncPill from '../../../components/common/SyncPill';
import CheckboxField from '../../../components/fields/CheckboxField';
import { useAction } from '../../../hooks/useAction';
import { useProfile } from '../../../hooks/useProfile';
import { joinText } from '../../../utils/joinText';
import { useSetTaskDone } from '../useSetTaskDone';
import DuePill from './DuePill';

const TaskRow = ({ task }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const [setTaskDone] = useAction(useSetTaskDone());
  return (
    <ListRow
      title={task.title}
      subtitle={joinText(
        task.clientName,
        task.assigneeId !== user.id &&
          t('tasks.assignedTo', { name: task.assigneeName }),
      )}
      action={
        <CheckboxField
          hidesLabel
          label={t('tasks.doneLabel', { title: task.title })}
          value={task.status === 'done'}
          onChange={isDone => setTaskDone(task, isDone)}
        />
      }
      onPress={() => navigation.navigate('TaskEditor', { id: task.id })}
    >
      <DuePill task={task} />
      <SyncPill record={task} />
    </ListRow>
  );
};

export default TaskRow;
