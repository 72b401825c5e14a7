import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import QueryState from '../../../components/common/QueryState';
import Section from '../../../components/common/Section';
import { useOwnTasks } from '../useOwnTasks';
import TaskRow from './TaskRow';

const SHOWN_TASK_COUNT = 4;

const OpenTasksSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnTasks();

  const renderTasks = ({ openItems }) =>
    openItems.length > 0 ? (
      openItems
        .slice(0, SHOWN_TASK_COUNT)
        .map(task => <TaskRow key={task.id} task={task} />)
    ) : (
      <ListRow
        leading={<IconTile icon="checkbox-marked-circle-outline" tone="good" />}
        title={t('tasks.empty.mine')}
        subtitle={t('tasks.add')}
        onPress={() => navigation.navigate('TaskEditor')}
      />
    );

  return (
    <Section
      title={t('tasks.openTasks')}
      action={
        <Button
          variant="text"
          label={t('tasks.allTasks')}
          onPress={() => navigation.navigate('Tasks')}
        />
      }
    >
      <QueryState query={query}>{renderTasks}</QueryState>
    </Section>
  );
};

export default OpenTasksSection;
