import fc from 'fast-check';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { createDaySplitter, toSpan } from '../../rules/daySpans.js';
import { addMinutes, countMinutes, toInstant } from '../../rules/time.js';
import {
  buildShiftEntries,
  getOwedAdjustment,
  getSheetTotals,
} from '../../rules/timesheets.js';

const NEW_YORK = 'America/New_York';
// The clocks go back on its Sunday, so this week has 169 hours.
const WEEK_MINUTES = 169 * 60;
const WEEK_START = toInstant('2026-10-26', '00:00', NEW_YORK);
const WEEK = {
  weekStart: '2026-10-26',
  weekEnd: '2026-11-01',
  startsAt: WEEK_START,
  endsAt: addMinutes(WEEK_START, WEEK_MINUTES),
};

const toWorkEntries = minutes => [{ source: 'shift', minutes }];

test('22:00 to 06:00 on the night when the clocks go back is 540 minutes', () => {
  const shift = {
    effectiveStart: toInstant('2026-10-31', '22:00', NEW_YORK),
    effectiveEnd: toInstant('2026-11-01', '06:00', NEW_YORK),
  };
  expect(buildShiftEntries([shift], WEEK, NEW_YORK)).toMatchObject([
    { date: '2026-10-31', minutes: 120 },
    { date: '2026-11-01', minutes: 420 },
  ]);
});

test("a shift's days add up to its elapsed minutes in any zone", () => {
  const zones = fc.constantFrom(NEW_YORK, 'Pacific/Guam', 'Pacific/Pago_Pago');
  const yearSeconds = fc.nat(365 * 86400);
  fc.assert(
    fc.property(
      zones,
      yearSeconds,
      fc.nat(3 * 86400),
      (zone, offset, length) => {
        const start = addMinutes('2026-01-01', offset / 60);
        const end = addMinutes(start, length / 60);
        const days = createDaySplitter(zone)(toSpan(start, end));
        expect(sumBy(days, 'minutes')).toBe(countMinutes(start, end));
      },
    ),
  );
});

test('each minute of the week that any shift covers is paid once', () => {
  const spans = fc.array(
    fc.tuple(fc.integer({ min: -600, max: WEEK_MINUTES }), fc.nat(1800)),
  );
  fc.assert(
    fc.property(spans, offsets => {
      const shifts = offsets.map(([start, length], id) => ({
        id,
        effectiveStart: addMinutes(WEEK_START, start),
        effectiveEnd: addMinutes(WEEK_START, start + length),
      }));
      const coveredMinutes = offsets
        .flatMap(([start, length]) => range(start, start + length))
        .filter(minute => minute >= 0 && minute < WEEK_MINUTES);
      expect(sumBy(buildShiftEntries(shifts, WEEK, NEW_YORK), 'minutes')).toBe(
        new Set(coveredMinutes).size,
      );
    }),
  );
});

test('travel counts toward overtime, and leave does not', () => {
  const entries = [
    ...toWorkEntries(39 * 60),
    { source: 'manual', serviceCode: 'travel', minutes: 90 },
    { source: 'manual', serviceCode: 'leave', minutes: 480 },
  ];
  expect(getSheetTotals(entries, [])).toEqual({
    regularMinutes: 2400,
    overtimeMinutes: 30,
    leaveMinutes: 480,
    totalMinutes: 2910,
  });
});

test('after any corrections, a sheet and its adjustments pay the week as worked', () => {
  const weekMinutes = fc.nat(80 * 60);
  fc.assert(
    fc.property(
      weekMinutes,
      fc.array(weekMinutes, { minLength: 1 }),
      (submitted, corrections) => {
        const sheetEntries = toWorkEntries(submitted);
        const settledAdjustments = [];
        for (const actualEntries of corrections.map(toWorkEntries)) {
          const owed = getOwedAdjustment({
            actualEntries,
            sheetEntries,
            settledAdjustments,
          });
          if (owed) {
            settledAdjustments.push(owed);
          }
        }
        expect(getSheetTotals(sheetEntries, settledAdjustments)).toEqual(
          getSheetTotals(toWorkEntries(corrections.at(-1)), []),
        );
      },
    ),
  );
});
