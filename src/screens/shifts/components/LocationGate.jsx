import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/common/Screen';
import { useDevice } from '../../../device/useDevice';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { usePreference } from '../../../hooks/usePreference';
import LocationExplainer from './LocationExplainer';
import RunningShiftGate from './RunningShiftGate';

/**
 * What comes before a clock-in: the explainer, before the first shift and whenever
 * permission is missing, and then the `RunningShiftGate` for `groupId`.
 */
const LocationGate = ({ groupId, children }) => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [permission, setPermission] = useState(null);
  const [isExplained, setIsExplained] = usePreference(
    'isLocationExplained',
    false,
  );

  const checkPermission = useCallback(() => {
    location.getPermission().then(setPermission);
  }, [location]);
  useEffect(checkPermission, [checkPermission]);
  useForegroundEffect(checkPermission);

  const requestPermission = async () => {
    setPermission(await location.requestPermission());
    setIsExplained(true);
  };

  if (permission === null) {
    return <Screen title={t('shifts.start')} />;
  }
  if (isExplained && permission !== 'denied') {
    return <RunningShiftGate groupId={groupId}>{children}</RunningShiftGate>;
  }
  return (
    <LocationExplainer isDenied={isExplained} onContinue={requestPermission} />
  );
};

export default LocationGate;
