import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDevice } from '../device/useDevice';
import { useForegroundEffect } from './useForegroundEffect';
import { useNotifier } from './useNotifier';
import { useWorkspace } from './useWorkspace';

/**
 * Keeps exactly `alerts` (`{ id, at, title, body }`) scheduled under `group`,
 * until sign-out or a change of user. An undefined `alerts` changes nothing.
 * A locked screen shows an alert's text, so it must name no client.
 */
export function useScheduledAlerts(group, alerts) {
  const { replaceGroup } = useDevice().alerts;
  const { userId } = useWorkspace();
  const { notifyError } = useNotifier();
  const { t } = useTranslation();
  const store = useStore();
  const alertsRef = useRef(null);

  const scheduleAlerts = useCallback(() => {
    if (alertsRef.current) {
      replaceGroup(group, alertsRef.current, t('alerts.channel')).catch(
        notifyError,
      );
    }
  }, [replaceGroup, group, t, notifyError]);

  useEffect(() => {
    if (alerts && !isEqual(alerts, alertsRef.current)) {
      alertsRef.current = alerts;
      scheduleAlerts();
    }
  }, [alerts, scheduleAlerts]);
  // The device holds only the soonest alerts, and its permissions may change.
  useForegroundEffect(scheduleAlerts);

  useEffect(
    () => () => {
      // Android also unmounts the app when it is closed, which must keep alerts.
      const { status, profile } = store.getState().session;
      if (status === 'signedOut' || (profile && profile.user.id !== userId)) {
        replaceGroup(group, []).catch(notifyError);
      }
    },
    [replaceGroup, group, store, userId, notifyError],
  );
}
