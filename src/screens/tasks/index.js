import { lazyWithPreload } from '../../navigation/preloadedComponents';
import { withRouteParams } from '../../navigation/withRouteParams';
import OpenTasksSection from './components/OpenTasksSection';
import TaskAlerts from './components/TaskAlerts';
import en from './locales/en.json';
import es from './locales/es.json';

const TaskEditorScreen = lazyWithPreload(() => import('./TaskEditorScreen'));
const TasksScreen = lazyWithPreload(() => import('./TasksScreen'));

export default {
  messages: { en, es },
  slots: {
    screens: [
      { name: 'Tasks', path: 'tasks', component: withRouteParams(TasksScreen) },
      {
        name: 'TaskEditor',
        path: 'tasks/edit',
        parent: 'Tasks',
        component: withRouteParams(TaskEditorScreen),
      },
    ],
    links: [
      {
        screen: 'Tasks',
        labelKey: 'tasks.title',
        icon: 'checkbox-marked-circle-outline',
        order: 80,
        counter: 'ownTasksDue',
      },
    ],
    'admin.quickActions': [
      {
        screen: 'TaskEditor',
        labelKey: 'tasks.new',
        icon: 'checkbox-marked-circle-plus-outline',
        order: 80,
      },
    ],
    'admin.attention': [
      {
        counter: 'overdueTasks',
        screen: 'Tasks',
        params: { filter: 'overdue' },
        labelKey: 'tasks.overdueTasks',
        icon: 'calendar-alert',
        tone: 'caution',
        order: 80,
      },
    ],
    'home.main': [{ order: 30, component: OpenTasksSection }],
    background: [{ component: TaskAlerts }],
  },
};
