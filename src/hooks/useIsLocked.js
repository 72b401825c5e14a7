import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

/** True around content that is meant to be used while the session is locked. */
export const LockExemptionContext = createContext(false);

export function useIsLocked() {
  const isExempt = useContext(LockExemptionContext);
  return useSelector(state => state.session.isLocked) && !isExempt;
}
