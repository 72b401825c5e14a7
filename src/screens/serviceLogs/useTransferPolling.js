import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { MINUTE_MS } from '../../../rules/time';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePolling } from '../../hooks/usePolling';

const FIRST_INTERVAL_MS = 2000;
const BACKOFF_FACTOR = 1.5;

const isInTransfer = log =>
  ['queued', 'sent'].includes(log.evvStatus) && !log.evvNotice;

/**
 * Reads `query` again while any of `logs` is being transferred. A real transfer
 * takes minutes, so the waits grow until a status changes. Nothing is asked while
 * the screen is hidden or the app is offline. `refetch` joins a read that is running.
 */
export function useTransferPolling(logs, { refetch }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [intervalMs, setIntervalMs] = useState(FIRST_INTERVAL_MS);
  const statusSignature = logs
    .filter(isInTransfer)
    .map(log => log.id + log.evvStatus)
    .join();
  useEffect(() => setIntervalMs(FIRST_INTERVAL_MS), [statusSignature]);

  const poll = useCallback(() => {
    setIntervalMs(previous => Math.min(previous * BACKOFF_FACTOR, MINUTE_MS));
    refetch();
  }, [refetch]);
  const shouldPoll = statusSignature && isFocused && isOnline;
  usePolling(poll, shouldPoll ? intervalMs : null);
}
