import { addDays, countDays } from '../time.js';

const WARNING_DAYS = 30;

export const authorizationReadPermissions = [
  'billing-manage',
  'record-review',
  'schedule-manage',
];

/** Returns the date on which the units run out at the pace so far, if before the end. */
function projectRunOutDate({ startDate, endDate, units }, usedUnits, today) {
  const elapsedDays = countDays(startDate, today) + 1;
  if (usedUnits <= 0 || usedUnits >= units || elapsedDays <= 0) {
    return null;
  }
  const daysLeft = Math.ceil(((units - usedUnits) * elapsedDays) / usedUnits);
  return daysLeft < countDays(today, endDate) ? addDays(today, daysLeft) : null;
}

function getStatus(authorization, { leftUnits, runOutDate }, today) {
  const warningDate = addDays(today, WARNING_DAYS);
  if (authorization.endDate < today) {
    return 'ended';
  }
  if (authorization.startDate > today) {
    return 'upcoming';
  }
  if (leftUnits <= 0) {
    return 'exhausted';
  }
  if (runOutDate && runOutDate <= warningDate) {
    return 'running_out';
  }
  return authorization.endDate <= warningDate && !authorization.isRenewed
    ? 'expiring'
    : 'active';
}

/** `authorization.isRenewed` says that another one starts the day after it ends. */
export function getAuthorizationUsage(authorization, usedUnits, today) {
  const usage = {
    usedUnits,
    leftUnits: authorization.units - usedUnits,
    runOutDate: projectRunOutDate(authorization, usedUnits, today),
  };
  return { ...usage, status: getStatus(authorization, usage, today) };
}

export const needsAttention = ({ status }) =>
  ['exhausted', 'running_out', 'expiring'].includes(status);
