import { useRef, useState } from 'react';
import { useNotifier } from './useNotifier';

/**
 * Returns `[run, isRunning]` for an `action` that may be async. `run` ignores
 * calls while it is running, and shows a thrown error as a toast.
 */
export function useAction(action) {
  const { notifyError } = useNotifier();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      notifyError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
