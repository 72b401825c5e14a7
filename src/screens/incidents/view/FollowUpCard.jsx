import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import TaskRow from '../../tasks/components/TaskRow';
import { useTaskList } from '../../tasks/useTaskList';

const FollowUpCard = ({ incident, canAddTask }) => {
  const { id: incidentId, clientId, followUp } = incident;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items: tasks } = useTaskList(
    { incidentId, limit: limits.maxPageSize },
    { skip: Boolean(incident.syncState) },
  );

  if (!followUp && tasks.length === 0 && !canAddTask) {
    return null;
  }
  return (
    <Card
      title={t('incidentTerms.labels.followUp')}
      icon="clipboard-check-outline"
      tone="good"
    >
      {Boolean(followUp) && <AppText selectable>{followUp}</AppText>}
      {tasks.map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
      {canAddTask && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('incidents.addTask')}
          onPress={() =>
            navigation.navigate('TaskEditor', { incidentId, clientId })
          }
        />
      )}
    </Card>
  );
};

export default FollowUpCard;
