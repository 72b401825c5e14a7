import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/common/Screen';
import { useDevice } from '../../../device/useDevice';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { usePreference } from '../../../hooks/usePreference';
import LocationExplainer from './LocationExplainer';

/** Shows the explainer before the first shift, and whenever permission is missing. */
const LocationGate = ({ children }) => {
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
    return children;
  }
  return (
    <LocationExplainer isDenied={isExplained} onContinue={requestPermission} />
  );
};

export default LocationGate;
