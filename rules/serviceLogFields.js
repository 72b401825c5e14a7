import { hasUnconfirmedFlags } from './shiftReview.js';
import { countUnits } from './units.js';

/** Returns the fields that a service log takes from its shift. */
export const deriveLogFields = shift => ({
  shiftId: shift.id,
  clientId: shift.clientId,
  staffId: shift.staffId,
  serviceId: shift.serviceId,
  serviceDate: shift.serviceDate,
  units: countUnits(shift.minutes),
  flagged: hasUnconfirmedFlags(shift) || Boolean(shift.hasPendingCorrection),
});
