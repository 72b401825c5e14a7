import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../../rules/time';
import { useDevice } from '../../device/useDevice';

// Longer than a silent watch takes to restart, which reports a fix if it has one.
const FIX_LIFETIME_MS = 2 * MINUTE_MS;

/** Returns the latest location fix, or null if there is no recent one. */
export function useLocationFix() {
  const { location } = useDevice();
  const [fix, setFix] = useState(null);
  useEffect(() => location.watchPosition(setFix), [location]);
  useEffect(() => {
    const timer = setTimeout(() => setFix(null), FIX_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [fix]);
  return fix;
}
