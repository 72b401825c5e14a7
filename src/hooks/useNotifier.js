import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { toastAdded } from '../store/toastSlice';
import { describeError } from '../utils/describeError';

/** Returns functions that show a toast. */
export function useNotifier() {
  const store = useStore();
  const { t } = useTranslation();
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
          : addToast('notice', t('records.savedOffline')),

      notifyError(error) {
        if (error.code !== 'cancelled') {
          addToast('bad', describeError(error, t));
        }
        if (!error.code) {
          console.error(error);
        }
      },
    };
  }, [store, t]);
}
