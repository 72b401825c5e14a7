import fc from 'fast-check';
import {
  addDays,
  addMinutes,
  countDays,
  countMinutes,
  getStartOfDay,
  getWeekStart,
  toInstant,
  toLocalDate,
} from '../../rules/time.js';

const anyDate = fc.nat(4000).map(days => addDays('2022-01-01', days));
const anyZone = fc.constantFrom(
  'America/New_York',
  'Pacific/Honolulu',
  'Asia/Tokyo',
);

test('a night shift across the autumn clock change is 540 minutes', () => {
  const start = toInstant('2026-10-31', '22:00', 'America/New_York');
  const end = toInstant('2026-11-01', '06:00', 'America/New_York');
  expect(countMinutes(start, end)).toBe(540);
});

test('seconds are dropped from elapsed minutes', () => {
  expect(countMinutes('2027-01-08T10:00:00Z', '2027-01-08T10:07:59Z')).toBe(7);
});

test('the local date changes exactly at the start of the day', () => {
  fc.assert(
    fc.property(anyDate, anyZone, (date, zone) => {
      const start = getStartOfDay(date, zone);
      expect(toLocalDate(start, zone)).toBe(date);
      expect(toLocalDate(addMinutes(start, -1), zone)).toBe(addDays(date, -1));
    }),
  );
});

test('a week starts on the chosen weekday, at most six days earlier', () => {
  fc.assert(
    fc.property(anyDate, fc.nat(6), (date, weekStartDay) => {
      const weekStart = getWeekStart(date, weekStartDay);
      expect(new Date(weekStart).getUTCDay()).toBe(weekStartDay);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(countDays(weekStart, date));
    }),
  );
});
