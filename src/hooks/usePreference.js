import { useSyncExternalStore } from 'react';
import { useNotifier } from './useNotifier';
import { useWorkspace } from './useWorkspace';

/** Like `useState`, remembered on this device for the signed-in user. */
export function usePreference(key, defaultValue) {
  const { localValues } = useWorkspace();
  const { notifyError } = useNotifier();
  const value = useSyncExternalStore(localValues.subscribe, () =>
    localValues.get(key),
  );
  const setValue = newValue => {
    localValues.set(key, newValue).catch(notifyError);
  };
  return [value ?? defaultValue, setValue];
}
