import fc from 'fast-check';
import { getClockOutChanges } from '../../rules/shiftClockOut.js';
import {
  findTimeProblem,
  getCorrectionRequestChanges,
} from '../../rules/shiftCorrections.js';
import { deriveShiftFields } from '../../rules/shiftFields.js';
import { MAX_SHIFT_MINUTES } from '../../rules/shiftTimes.js';
import { addMinutes } from '../../rules/time.js';

const CLOCK_IN_AT = '2027-01-08T14:00:00.000Z';

const anyInstant = fc
  .integer({ min: -MAX_SHIFT_MINUTES, max: 2 * MAX_SHIFT_MINUTES })
  .map(minutes => addMinutes(CLOCK_IN_AT, minutes));

const anyRequests = fc.array(
  fc.record({
    clockInAt: fc.option(anyInstant),
    clockOutAt: fc.option(anyInstant),
  }),
  { maxLength: 4 },
);

function applyChanges(shift, changes) {
  const changed = { ...shift, ...changes };
  return { ...changed, ...deriveShiftFields(changed, 'America/New_York') };
}

const applyRequest = (shift, request) =>
  findTimeProblem(shift, request)
    ? shift
    : applyChanges(shift, getCorrectionRequestChanges(shift, request));

const runningShift = applyChanges({
  clockInAt: CLOCK_IN_AT,
  clockOutAt: null,
  flags: [],
  corrections: [],
});

test('no request changes a captured time', () => {
  const captured = {
    clockInAt: CLOCK_IN_AT,
    clockOutAt: addMinutes(CLOCK_IN_AT, 60),
  };
  const endedShift = applyChanges(runningShift, captured);
  fc.assert(
    fc.property(anyRequests, requests => {
      expect(requests.reduce(applyRequest, endedShift)).toMatchObject(captured);
    }),
  );
});

test('clockOutAt is null exactly while a shift is running', () => {
  fc.assert(
    fc.property(anyRequests, requests => {
      const shift = requests.reduce(applyRequest, runningShift);
      expect(shift.clockOutAt).toBe(shift.effectiveEnd);
    }),
  );
});

test('requests and a clock-out always leave a possible length', () => {
  fc.assert(
    fc.property(
      anyRequests,
      fc.option(anyInstant, { freq: 2 }),
      (requests, at) => {
        const shift = requests.reduce(applyRequest, runningShift);
        const { minutes } = applyChanges(
          shift,
          at && getClockOutChanges(shift, { at, fix: null }),
        );
        expect(minutes).toBeGreaterThanOrEqual(0);
        expect(minutes).toBeLessThanOrEqual(MAX_SHIFT_MINUTES);
      },
    ),
  );
});
