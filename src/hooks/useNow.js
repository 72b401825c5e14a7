import { useEffect, useState } from 'react';
import { MINUTE_MS, toLocalDate } from '../../rules/time';
import { useProfile } from './useProfile';

export const getNow = () => new Date().toISOString();

/** Returns the current instant, and renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** Returns today's date in the organization's time zone. */
export const useToday = () =>
  toLocalDate(useNow(), useProfile().organization.timezone);
