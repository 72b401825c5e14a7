import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Tabs from '../../components/common/Tabs';
import { useProfile } from '../../hooks/useProfile';
import TaskRow from './components/TaskRow';
import { useTaskList } from './useTaskList';

// A task with no client has no subtitle.
const ROW_HEIGHT = 80;

const renderTask = task => <TaskRow task={task} />;

const createFilters = userId => ({
  mine: { status: 'open', assigneeId: userId },
  open: { status: 'open' },
  overdue: { overdue: true },
  done: { status: 'done' },
});

const TasksScreen = ({ filter = 'mine' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = createFilters(useProfile().user.id);
  const { query, items } = useTaskList(filters[filter]);
  const openEditor = () => navigation.navigate('TaskEditor');

  return (
    <Screen
      title={t('tasks.title')}
      footer={
        <Button icon="plus" label={t('tasks.add')} onPress={openEditor} />
      }
      toolbar={
        <Tabs
          options={Object.keys(filters).map(value => ({
            value,
            label: t(`tasks.filters.${value}`),
          }))}
          value={filter}
          onChange={value => navigation.setParams({ filter: value })}
        />
      }
      scrolls={false}
    >
      <PagedList
        query={query}
        items={items}
        renderItem={renderTask}
        rowHeight={ROW_HEIGHT}
        empty={
          <EmptyState
            icon="checkbox-marked-circle-outline"
            title={t(`tasks.empty.${filter}`)}
            message={t('tasks.emptyHint')}
          />
        }
      />
    </Screen>
  );
};

export default TasksScreen;
