import { createHash } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import { toLocalTime } from '../../../rules/time.js';

const usZoneNames = [
  'US/Eastern',
  'US/Central',
  'US/Mountain',
  'US/Arizona',
  'US/Pacific',
  'US/Alaska',
  'US/Hawaii',
];

const seasonInstants = ['2026-01-15T12:00Z', '2026-07-15T12:00Z'];

/** Derives a stable alphanumeric id of `length` characters from `parts`. */
export const toExternalId = (length, ...parts) =>
  createHash('sha256').update(parts.join()).digest('hex').slice(0, length);

/** Returns the `US/…` zone that has the winter and summer time of `timeZone`. */
export const toUsZoneName = memoize(timeZone => {
  const hasSameTimes = name =>
    seasonInstants.every(
      at => toLocalTime(at, name) === toLocalTime(at, timeZone),
    );
  return usZoneNames.find(hasSameTimes) ?? timeZone;
});
