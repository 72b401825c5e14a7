import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '../../../../rules/time';
import { invalidateServerData, refetchMountedReads } from '../../../api/api';
import { selectRefreshTime } from '../../../api/fieldDataApi';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { usePolling } from '../../../hooks/usePolling';
import { useServices } from '../../../hooks/useServices';
import { navigationRef } from '../../../navigation/navigationRef';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const STALE_AGE_MS = 15000;
const SCREENS_REFRESHED_ON_FOCUS = ['Home', 'Schedule'];

const runAfterFrame = callback =>
  requestAnimationFrame(() => setTimeout(callback));

const refetchStaleReads = () => (dispatch, getState) => {
  if (Date.now() - selectRefreshTime(getState()) >= STALE_AGE_MS) {
    dispatch(refetchMountedReads());
  }
};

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
  useEffect(() => {
    let focusedRouteKey = navigationRef.current?.getCurrentRoute()?.key;
    return navigationRef.addListener('state', () => {
      const { key, name } = navigationRef.getCurrentRoute() ?? {};
      if (
        key !== focusedRouteKey &&
        SCREENS_REFRESHED_ON_FOCUS.includes(name)
      ) {
        runAfterFrame(() => dispatch(refetchStaleReads()));
      }
      focusedRouteKey = key;
    });
  }, [dispatch]);
  useForegroundEffect(refreshData);
  usePolling(refreshData, REFRESH_INTERVAL_MS);
  return null;
};

export default DataRefresher;
