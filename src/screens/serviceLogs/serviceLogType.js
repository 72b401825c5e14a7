export const serviceLogType = {
  name: 'serviceLog',
  path: '/service-logs',
  reviewPermission: 'record-review',
};
