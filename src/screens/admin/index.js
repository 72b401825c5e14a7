import { lazy } from 'react';
import { adminPanelPermissions } from '../../../rules/permissions';
import { withRouteParams } from '../../navigation/withRouteParams';
import en from './locales/en.json';
import es from './locales/es.json';
import { modules, staffPermissions } from './modules';

export default {
  messages: { en, es },
  slots: {
    screens: [
      ...modules,
      {
        name: 'StaffMember',
        path: 'admin/staff-member/:id?',
        parent: 'Staff',
        permission: staffPermissions,
        component: withRouteParams(lazy(() => import('./staff/StaffMember'))),
      },
      {
        name: 'ClientEditor',
        path: 'admin/client/:id?',
        parent: 'ClientRoster',
        permission: 'client-manage',
        component: withRouteParams(
          lazy(() => import('./clients/ClientEditor')),
        ),
      },
    ],
    links: [
      {
        screen: 'AdminPanel',
        labelKey: 'navigation.adminPanel',
        icon: 'shield-account-outline',
        order: 110,
        permission: adminPanelPermissions,
      },
    ],
    'admin.links': modules.map(entry => ({ ...entry, screen: entry.name })),
    'admin.quickActions': [
      {
        screen: 'ClientEditor',
        labelKey: 'admin.clients.add',
        icon: 'account-plus-outline',
        order: 1,
        permission: 'client-manage',
      },
      {
        screen: 'StaffMember',
        labelKey: 'admin.staff.invite',
        icon: 'email-plus-outline',
        order: 2,
        permission: 'staff-manage',
      },
      {
        screen: 'Caseloads',
        params: { sheet: 'assign' },
        labelKey: 'admin.caseloads.assign',
        icon: 'account-multiple-plus-outline',
        order: 3,
        permission: 'caseload-manage',
      },
    ],
    'admin.attention': [
      {
        counter: 'logsToApprove',
        screen: 'ServiceLogs',
        params: { status: 'submitted' },
        labelKey: 'admin.logsToApprove',
        icon: 'clipboard-text-clock-outline',
        tone: 'notice',
        order: 35,
        permission: 'record-review',
      },
      {
        counter: 'failedMails',
        screen: 'FailedMail',
        labelKey: 'admin.mail.attention',
        icon: 'email-alert-outline',
        tone: 'bad',
        order: 190,
        permission: 'staff-manage',
      },
      {
        counter: 'uninvitedStaff',
        screen: 'Staff',
        params: { status: 'uninvited' },
        labelKey: 'admin.staff.attention',
        icon: 'email-outline',
        tone: 'notice',
        order: 191,
        permission: 'staff-manage',
      },
      {
        counter: 'unassignedClients',
        screen: 'ClientRoster',
        params: { view: 'unassigned' },
        labelKey: 'admin.clients.unassignedAttention',
        icon: 'account-question-outline',
        order: 192,
        permission: 'client-manage',
      },
      {
        counter: 'incompleteClients',
        screen: 'ClientRoster',
        params: { view: 'incomplete' },
        labelKey: 'admin.clients.incompleteAttention',
        icon: 'card-account-details-outline',
        order: 193,
        permission: 'client-manage',
      },
    ],
    'home.main': [
      {
        order: 0,
        permission: 'organization-manage',
        component: lazy(() => import('./dashboard/HomeSetupChecklist')),
      },
    ],
    'client.overview': [
      {
        order: 0,
        permission: 'client-manage',
        component: lazy(() => import('./clients/ProfileDetailsNotice')),
      },
    ],
  },
};
