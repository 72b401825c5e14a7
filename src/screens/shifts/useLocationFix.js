import { useEffect, useState } from 'react';
import { useDevice } from '../../device/useDevice';

/** Returns the latest location fix, or null until there is one. */
export function useLocationFix() {
  const { location } = useDevice();
  const [fix, setFix] = useState(null);
  useEffect(() => location.watchPosition(setFix), [location]);
  return fix;
}
