import { useEffect, useState } from 'react';
import { useWorkspace } from './useWorkspace';

const TIMEOUT_MS = 5 * 60 * 1000;

/**
 * A query outside the shared cache, for a large reply or a slow one. A pending
 * cached query would delay every other's refresh.
 */
export function useUncachedQuery(url, responseType = 'json') {
  const { http } = useWorkspace();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    http
      .request({
        url,
        responseType,
        timeout: TIMEOUT_MS,
        signal: controller.signal,
      })
      .then(
        ({ data }) => setResult({ data }),
        error => error.code !== 'cancelled' && setResult({ error }),
      );
    return () => controller.abort();
  }, [http, url, responseType, attemptCount]);

  function refetch() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, refetch };
}
