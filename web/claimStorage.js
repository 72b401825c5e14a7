import noop from 'lodash/noop';

let isClaimed = false;

/**
 * Takes the app's storage from any other tab, and calls `onLost` when a newer
 * tab takes it in turn. Two tabs with one outbox would overwrite each other.
 */
export function claimStorage(onLost) {
  if (isClaimed) {
    return;
  }
  isClaimed = true;
  const holdUntilClosed = () => new Promise(noop);
  navigator.locks
    .request('kithline-storage', { steal: true }, holdUntilClosed)
    .catch(() => {
      isClaimed = false;
      onLost();
    });
}
