import { useEffect } from 'react';

const RESTART_DELAY_MS = 10000;

/** Restarts a failed `background` entry, which has nowhere to show a button. */
const BackgroundFailure = ({ resetErrorBoundary }) => {
  useEffect(() => {
    const timer = setInterval(resetErrorBoundary, RESTART_DELAY_MS);
    return () => clearInterval(timer);
  }, [resetErrorBoundary]);
  return null;
};

export default BackgroundFailure;
