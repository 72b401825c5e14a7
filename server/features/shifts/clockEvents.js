// What clock-in and clock-out have in common.
import clamp from 'lodash/clamp.js';
import { findNearestPlace, getVisitPlaces } from '../../../rules/location.js';
import { createFlag } from '../../../rules/shiftFlags.js';
import { addMinutes, MINUTE_MS, MINUTES_PER_DAY } from '../../../rules/time.js';
import { ForbiddenError } from '../../http/errors.js';
import { hasMovedSinceCaseload } from './hasMovedSinceCaseload.js';

const MAX_CLOCK_SKEW_MINUTES = 5;

/** Returns `{ place, distanceM }` for the plan's nearest pinned place, or null. */
export async function locateFix({ orgStore }, { clientIds, siteId }, fix) {
  const clients = await orgStore.clients.findAll({
    where: { id: { in: clientIds } },
    fields: ['addresses'],
  });
  const sites = await orgStore.sites.findAll({
    where: { active: true },
    fields: ['address'],
  });
  return findNearestPlace(
    fix,
    clients.flatMap(client => getVisitPlaces({ fix, client, sites, siteId })),
  );
}

/**
 * Like `locateFix`, for one shift. `fix` may be null. Nothing is measured if the
 * distance would let a former worker locate the client's new home.
 */
export async function locateShiftFix(context, { clientId, siteId }, fix) {
  if (!fix || (await hasMovedSinceCaseload(context, clientId))) {
    return null;
  }
  return locateFix(context, { clientIds: [clientId], siteId }, fix);
}

/** Flags a device whose clock is off, or whose `eventAt` is in the future. */
export function getDeviceClockFlags({ clockSkewMs, now }, eventAt) {
  const isWrong =
    Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MINUTES * MINUTE_MS ||
    eventAt > addMinutes(now, MAX_CLOCK_SKEW_MINUTES);
  return isWrong ? [createFlag('device_clock')] : [];
}

/** Returns the latest instant that isn't in the future by either clock. */
export const getLatestPlausibleTime = ({ clockSkewMs, now }) =>
  addMinutes(
    now,
    MAX_CLOCK_SKEW_MINUTES + clamp(clockSkewMs / MINUTE_MS, 0, MINUTES_PER_DAY),
  );

export function requireOwnShift({ actor }, shift) {
  if (shift.staffId !== actor.id) {
    throw new ForbiddenError();
  }
}
