import { useState } from 'react';
import { useWorkspace } from '../../../hooks/useWorkspace';

// Each session has its own workspace object, so no other user reads its summaries.
const summariesByWorkspace = new WeakMap();

/** Like `useState`, for the latest summary of `clientId`. It outlives the tab, in memory only. */
export function useSessionSummary(clientId) {
  const workspace = useWorkspace();
  const [summary, setSummary] = useState(
    summariesByWorkspace.get(workspace)?.[clientId],
  );

  function keepSummary(newSummary) {
    summariesByWorkspace.set(workspace, {
      ...summariesByWorkspace.get(workspace),
      [clientId]: newSummary,
    });
    setSummary(newSummary);
  }

  return [summary, keepSummary];
}
