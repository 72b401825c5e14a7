import { NEIGHBORHOOD_CENTER } from '../demo/clientProfiles';
import { deviceSwitches } from './deviceSwitches';

const FIX_INTERVAL_MS = 1000;

const fixesBySwitch = {
  home: { ...NEIGHBORHOOD_CENTER, accuracyM: 9 },
  far: {
    ...NEIGHBORHOOD_CENTER,
    lat: NEIGHBORHOOD_CENTER.lat + 0.018,
    accuracyM: 12,
  },
  weak: { ...NEIGHBORHOOD_CENTER, accuracyM: 350 },
};

const getPosition = () => fixesBySwitch[deviceSwitches.getValues().location];
const getPermission = async () => (getPosition() ? 'background' : 'denied');

export const simulatedLocation = {
  getPermission,
  requestPermission: getPermission,
  watchPosition(onFix) {
    const reportFix = () =>
      getPosition() &&
      onFix({ ...getPosition(), mocked: false, at: new Date().toISOString() });
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    reportFix();
    return () => clearInterval(timer);
  },
  trackPosition: ({ onFix }) => simulatedLocation.watchPosition(onFix),
};
