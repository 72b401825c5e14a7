// Each helper takes an agency, and acts as its `dsp` for its `client`. Spread
// the agency to change either: `workShift({ ...agency, dsp: colleague })`.
import { addMinutes } from '../../rules/time.js';
import { getPointFromHome, HOME_ADDRESS } from './agency.js';

export const getMinutesAgo = ({ server }, minutes) =>
  addMinutes(server.parts.clock.now(), -minutes);

export function buildClockIn(agency, { distanceM = 50, ...values } = {}) {
  const { lat, lng } = getPointFromHome(distanceM);
  return {
    clientId: agency.client.id,
    serviceCode: 'T1019',
    clockInAt: getMinutesAgo(agency, 60),
    clockInLat: lat,
    clockInLng: lng,
    clockInAccuracyM: 10,
    ...values,
  };
}

export const buildClockOut = (shift, minutes) => ({
  clockOutAt: addMinutes(shift.clockInAt, minutes),
  clockOutLat: HOME_ADDRESS.lat,
  clockOutLng: HOME_ADDRESS.lng,
});

/** Schedules a visit that, by default, starts now. */
export const scheduleVisit = (agency, values) =>
  agency.admin.ok.post('/assignments', {
    staffId: agency.dsp.id,
    clientIds: [agency.client.id],
    serviceCode: 'T1019',
    start: getMinutesAgo(agency, 0),
    end: getMinutesAgo(agency, -120),
    ...values,
  });

export const startShift = (agency, values) =>
  agency.dsp.ok.post('/shifts', buildClockIn(agency, values));

/** Works a shift of `minutes` that, by default, has just ended. */
export async function workShift(agency, { minutes = 38, ...values } = {}) {
  const clockInAt = getMinutesAgo(agency, minutes);
  const shift = await startShift(agency, { clockInAt, ...values });
  const path = `/shifts/${shift.id}/clock-out`;
  return agency.dsp.ok.post(path, buildClockOut(shift, minutes));
}

export async function createDraftLog(
  agency,
  { narrative = 'Ana made lunch with one prompt.', ...shiftValues } = {},
) {
  const shift = await workShift(agency, shiftValues);
  return agency.dsp.ok.post('/service-logs', { shiftId: shift.id, narrative });
}

export async function createSubmittedLog(agency, values) {
  const log = await createDraftLog(agency, values);
  return agency.dsp.ok.post(`/service-logs/${log.id}/submit`);
}

export async function createApprovedLog(agency, values) {
  const log = await createSubmittedLog(agency, values);
  return agency.manager.ok.post(`/service-logs/${log.id}/approve`);
}
