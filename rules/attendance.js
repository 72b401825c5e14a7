/** What can become of a visit, from a client's side and from a staff member's. */
export const attendanceOutcomes = {
  client: ['onTime', 'late', 'absent', 'missed', 'unscheduled', 'cancelled'],
  staff: ['onTime', 'late', 'missed', 'covered', 'unscheduled', 'cancelled'],
};

/** Returns the share of expected visits that were attended, or null if none were expected. */
export function getAttendanceRate({ onTime, late, missed, absent = 0 }) {
  const expectedCount = onTime + late + missed + absent;
  return expectedCount === 0 ? null : (onTime + late) / expectedCount;
}
