export const serviceLogType = {
  name: 'serviceLog',
  path: '/service-logs',
  listName: 'serviceLogs',
  reviewPermission: 'record-review',
};
