export const serviceLogType = {
  name: 'serviceLog',
  path: '/service-logs',
  listName: 'serviceLogs',
  screens: { detail: 'ServiceLog' },
  icon: 'clipboard-text-clock-outline',
  statuses: ['draft', 'submitted', 'approved'],
  reviewPermission: 'record-review',
};
