import { useMemo } from 'react';
import { toastAdded } from '../store/toastSlice';
import { describeError } from '../utils/describeError';
import { useServices } from './useServices';

/** Returns functions that show a toast. */
export function useNotifier() {
  const { store, i18n } = useServices();
  return useMemo(() => {
    const addToast = (tone, message) =>
      store.dispatch(toastAdded({ tone, message }));
    return {
      notifySuccess: message => addToast('good', message),
      notifyProblem: message => addToast('bad', message),

      /** Confirms an outbox write, without claiming that it was sent. */
      notifyQueued: message =>
        store.getState().connection.isOnline
          ? addToast('good', message)
          : addToast('notice', i18n.t('records.savedOffline')),

      notifyError(error) {
        if (error.code !== 'cancelled') {
          addToast('bad', describeError(error, i18n.t));
        }
        if (!error.code) {
          console.error(error);
        }
      },
    };
  }, [store, i18n]);
}
