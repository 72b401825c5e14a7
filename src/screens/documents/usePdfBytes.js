import { useEffect, useState } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace';

const DOWNLOAD_TIMEOUT_MS = 5 * 60 * 1000;

/** A query for a document as a PDF. The bytes stay out of the shared cache. */
export function usePdfBytes(documentId) {
  const { http } = useWorkspace();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    http
      .request({
        url: `/documents/${documentId}/pdf`,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
        signal: controller.signal,
      })
      .then(
        ({ data }) => setResult({ data }),
        error => error.code !== 'cancelled' && setResult({ error }),
      );
    return () => controller.abort();
  }, [http, documentId, attemptCount]);

  function refetch() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, refetch };
}
