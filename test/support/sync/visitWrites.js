import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { addMinutes } from '../../../rules/time.js';
import {
  buildCreateWrite,
  buildSubmitWrite,
  buildUpdateWrite,
} from '../../../src/sync/recordWrites.js';
import {
  buildActivityWrite,
  buildClockInWrite,
  buildClockOutWrite,
  buildPingWrite,
} from '../../../src/sync/shiftWrites.js';
import { getPointFromHome, TIME_ZONE } from '../agency.js';

export const PING_INTERVAL_MINUTES = 5;
export const logType = { name: 'serviceLog', path: '/service-logs' };

const fix = { ...getPointFromHome(20), accuracyM: 10 };
const describeEvent = at => ({
  at,
  fix,
  nearest: { distanceM: 20 },
  timeZone: TIME_ZONE,
});

/** Builds the writes that the screens make for one visit to `clientId`. */
export function createVisitWrites(clientId) {
  const shift = { id: randomUUID(), clientId, serviceCode: 'T1019' };
  const log = { id: randomUUID(), shiftId: shift.id };
  let savedNarrative = '';

  return {
    shiftId: shift.id,
    logId: log.id,
    clockIn(at) {
      const write = buildClockInWrite(shift, describeEvent(at));
      Object.assign(shift, write.preview);
      return write;
    },
    addPing: at => buildPingWrite(shift, { ...fix, at }),
    addActivity: at =>
      buildActivityWrite(shift, { id: randomUUID(), at, type: 'meal' }),
    clockOut: at => buildClockOutWrite(shift, describeEvent(at)),
    createLog: createdAt =>
      buildCreateWrite(logType, log, {
        shiftId: shift.id,
        narrative: '',
        createdAt,
      }),
    saveNarrative(narrative) {
      const base = { narrative: savedNarrative };
      savedNarrative = narrative;
      return buildUpdateWrite(logType, log, { changes: { narrative }, base });
    },
    submitLog: at => buildSubmitWrite(logType, log, at),
  };
}

/** Returns the writes of a whole visit, from clock-in to its submitted log. */
export function buildWholeVisit(clientId, { start, pingCount, narrative }) {
  const visit = createVisitWrites(clientId);
  const getPingTime = index =>
    addMinutes(start, (index + 1) * PING_INTERVAL_MINUTES);
  const end = getPingTime(pingCount);
  return [
    visit.clockIn(start),
    ...times(pingCount, index => visit.addPing(getPingTime(index))),
    visit.clockOut(end),
    visit.createLog(end),
    visit.saveNarrative(narrative),
    visit.submitLog(end),
  ];
}

export async function enqueueWrites(outbox, writes) {
  for (const write of writes) {
    await outbox.enqueue(write);
  }
}
