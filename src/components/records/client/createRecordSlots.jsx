import { lazyWithPreload } from '../../../navigation/preloadedComponents';
import { withRouteParams } from '../../../navigation/withRouteParams';
import OwnDraftRows from './OwnDraftRows';
import SubmittedRows from './SubmittedRows';

const ClientRecordDetail = lazyWithPreload(
  () => import('./ClientRecordDetail'),
);
const ClientRecordListScreen = lazyWithPreload(
  () => import('./ClientRecordListScreen'),
);

/**
 * Returns the slot entries of `recordType`: its three screens, sidebar link,
 * rows on Home, and entries in the Admin Panel. `components` are the type's own
 * `Row`, `View`, `Editor` and `NewEditor`.
 */
export function createRecordSlots(recordType, { order, counter, components }) {
  const { listName, screens, icon, reviewPermission } = recordType;
  const path = recordType.path.slice(1);
  const writePermission = ['work-record', reviewPermission];
  const bindProps = (Component, boundProps) => props => (
    <Component {...props} {...boundProps} recordType={recordType} />
  );
  const rowProps = { RowComponent: components.Row };
  const DetailComponent = bindProps(ClientRecordDetail, {
    EditorComponent: components.Editor,
    ViewComponent: components.View,
  });

  return {
    screens: [
      {
        name: screens.list,
        path,
        component: bindProps(ClientRecordListScreen, {
          ...rowProps,
          DetailComponent,
        }),
      },
      {
        name: screens.create,
        path: `${path}/new`,
        parent: screens.list,
        permission: writePermission,
        component: withRouteParams(components.NewEditor),
      },
      {
        name: screens.detail,
        path: `${path}/:id`,
        parent: screens.list,
        component: withRouteParams(DetailComponent),
      },
    ],
    links: [
      {
        screen: screens.list,
        labelKey: `${listName}.title`,
        icon,
        order,
        counter,
      },
    ],
    'home.drafts': [{ order, component: bindProps(OwnDraftRows, rowProps) }],
    'home.approvals': [
      {
        order,
        permission: reviewPermission,
        component: bindProps(SubmittedRows, rowProps),
      },
    ],
    'admin.quickActions': [
      {
        screen: screens.create,
        labelKey: `${listName}.create`,
        icon,
        order,
        permission: writePermission,
      },
    ],
    'admin.attention': [
      {
        counter,
        screen: screens.list,
        params: { status: 'submitted' },
        labelKey: `${listName}.awaitingReview`,
        icon,
        tone: 'notice',
        order,
        permission: reviewPermission,
      },
    ],
  };
}
