import { useEffect, useSyncExternalStore } from 'react';
import { LockExemptionContext } from '../../../hooks/useIsLocked';
import { lazyWithPreload } from '../../../navigation/preloadedComponents';
import { handover } from './handover';

const HandoverModal = lazyWithPreload(() => import('./HandoverModal'));

const endHandover = () => handover.setToken(null);

const HandoverHost = () => {
  const token = useSyncExternalStore(handover.subscribe, handover.getToken);
  useEffect(() => endHandover, []);
  return (
    token && (
      <LockExemptionContext.Provider value>
        <HandoverModal key={token} onClose={endHandover} />
      </LockExemptionContext.Provider>
    )
  );
};

export default HandoverHost;
