export const serviceLogType = {
  name: 'serviceLog',
  path: '/service-logs',
  reviewPermission: 'record-review',
};

const TRANSFER_POLL_INTERVAL_MS = 3000;

const isInTransfer = log =>
  ['queued', 'sent'].includes(log.evvStatus) && !log.evvNotice && !log.voidedAt;

/** Returns how often to re-read `logs` for their EVV badges to stay live, or null. */
export const getTransferPollInterval = logs =>
  logs.some(isInTransfer) ? TRANSFER_POLL_INTERVAL_MS : null;
