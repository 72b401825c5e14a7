import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` every `intervalMs` while the app is in front. Null stops it. */
export function usePolling(callback, intervalMs) {
  useEffect(() => {
    if (!intervalMs) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') {
        callback();
      }
    }, intervalMs);
    return () => clearInterval(timer);
  }, [callback, intervalMs]);
}
