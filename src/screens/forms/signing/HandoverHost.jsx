import { useEffect, useSyncExternalStore } from 'react';
import { handover } from './handover';
import HandoverModal from './HandoverModal';

const endHandover = () => handover.setToken(null);

const HandoverHost = () => {
  const token = useSyncExternalStore(handover.subscribe, handover.getToken);
  useEffect(() => endHandover, []);
  return token && <HandoverModal key={token} onClose={endHandover} />;
};

export default HandoverHost;
