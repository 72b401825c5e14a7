import axios from 'axios';
import { network } from '../../web/device/network';
import { deviceSwitches } from './deviceSwitches';

const isSwitchedOn = () => deviceSwitches.getValues().network === 'online';

axios.interceptors.request.use(config => {
  if (!isSwitchedOn()) {
    throw new Error('The dev panel has switched the network off');
  }
  return config;
});

export const simulatedNetwork = {
  subscribe(listener) {
    const reportState = () => listener(isSwitchedOn() && navigator.onLine);
    const unsubscribers = [deviceSwitches, network].map(source =>
      source.subscribe(reportState),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  },
};
