import { useTranslation } from 'react-i18next';
import Screen from '../../../components/common/Screen';
import { useDevice } from '../../../device/useDevice';
import { useDeviceSetting } from '../../../hooks/useDeviceSetting';
import { usePreference } from '../../../hooks/usePreference';
import LocationExplainer from './LocationExplainer';
import RunningShiftGate from './RunningShiftGate';

/**
 * What comes before a clock-in: the explainer, before the first shift and whenever
 * permission is missing, and then the `RunningShiftGate` for `groupId`.
 * `hasClockedIn` skips the explainer, which must never block a clock-out.
 */
const LocationGate = ({ groupId, hasClockedIn, children }) => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [permission, setPermission] = useDeviceSetting(location.getPermission);
  const [isExplained, setIsExplained] = usePreference(
    'isLocationExplained',
    false,
  );

  const requestPermission = async () => {
    setPermission(await location.requestPermission());
    setIsExplained(true);
  };

  if (permission === null) {
    return <Screen title={t('shifts.start')} />;
  }
  if (hasClockedIn || (isExplained && permission !== 'denied')) {
    return <RunningShiftGate groupId={groupId}>{children}</RunningShiftGate>;
  }
  return (
    <LocationExplainer isDenied={isExplained} onContinue={requestPermission} />
  );
};

export default LocationGate;
