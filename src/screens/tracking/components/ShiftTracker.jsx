import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getPingIndex } from '../../../../rules/tracking';
import { useDevice } from '../../../device/useDevice';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { useNotifier } from '../../../hooks/useNotifier';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { buildPingWrite } from '../../../sync/shiftWrites';

/** With background permission, saves the pings of each of `shifts`. */
const ShiftTracker = ({ shifts }) => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { outbox } = useWorkspace();
  const { notifyError } = useNotifier();
  const [permission] = useDeviceSetting(location.getPermission);
  const lastPingIndexesRef = useRef(new Map());
  const title = t('tracking.serviceTitle');
  const body = t('tracking.background');

  const saveDuePings = useEffectEvent(fix => {
    for (const shift of shifts) {
      const index = getPingIndex(shift, fix.at);
      if (index > 0 && index !== lastPingIndexesRef.current.get(shift.id)) {
        lastPingIndexesRef.current.set(shift.id, index);
        outbox.enqueue(buildPingWrite(shift, fix)).catch(notifyError);
      }
    }
  });

  useEffect(() => {
    if (permission !== 'background') {
      return undefined;
    }
    return location.trackPosition({
      notice: { title, body },
      onFix: fix => saveDuePings(fix),
      onError: notifyError,
    });
  }, [location, permission, title, body, notifyError]);
  return null;
};

export default ShiftTracker;
