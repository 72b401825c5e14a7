import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '../../../../rules/time';
import { invalidateServerData } from '../../../api/api';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { usePolling } from '../../../hooks/usePolling';
import { useServices } from '../../../hooks/useServices';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Keeps permissions and the data on screen current while the app is in use. */
const DataRefresher = () => {
  const dispatch = useDispatch();
  const { sessions } = useServices();
  const refreshData = useCallback(() => {
    sessions.reloadProfile();
    dispatch(invalidateServerData());
  }, [dispatch, sessions]);

  useEffect(() => {
    sessions.reloadProfile();
  }, [sessions]);
  useForegroundEffect(refreshData);
  usePolling(refreshData, REFRESH_INTERVAL_MS);
  return null;
};

export default DataRefresher;
