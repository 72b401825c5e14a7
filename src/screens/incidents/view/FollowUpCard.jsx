import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../../rules/limits';
import { useRecordPages } from '../../../api/recordsApi';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinText } from '../../../utils/joinText';

const taskAppearances = {
  open: { icon: 'checkbox-blank-circle-outline', tone: 'neutral' },
  done: { icon: 'check-circle-outline', tone: 'good' },
};

const FollowUpCard = ({ incident, canAddTask }) => {
  const { id: incidentId, clientId, clientName, followUp } = incident;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const { data } = useRecordPages(
    { path: '/tasks', incidentId, limit: limits.maxPageSize },
    { skip: Boolean(incident.syncState) },
  );
  const tasks = data?.items ?? [];
  const openTaskEditor = params => navigation.navigate('TaskEditor', params);
  const describeProgress = ({ status, dueAt }) =>
    status === 'done'
      ? t('common.done')
      : dueAt && t('incidentTerms.dueOn', { time: format.toDate(dueAt) });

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
        <ListRow
          key={task.id}
          isPlain
          leading={<IconTile size={36} {...taskAppearances[task.status]} />}
          title={task.title}
          subtitle={joinText(task.assigneeName, describeProgress(task))}
          onPress={() => openTaskEditor({ id: task.id })}
        />
      ))}
      {canAddTask && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('incidents.addTask')}
          onPress={() => openTaskEditor({ incidentId, clientId, clientName })}
        />
      )}
    </Card>
  );
};

export default FollowUpCard;
