import { useCallback, useEffect, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Returns `[value, setValue]` for what `readSetting` resolves to, which is null
 * until then. It reads again on each return to the app, since the user may have
 * changed the device's settings.
 */
export function useDeviceSetting(readSetting) {
  const [value, setValue] = useState(null);
  const refreshValue = useCallback(() => {
    readSetting().then(setValue);
  }, [readSetting]);
  useEffect(refreshValue, [refreshValue]);
  useForegroundEffect(refreshValue);
  return [value, setValue];
}
