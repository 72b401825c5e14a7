import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { recurrenceSchema } from '../../rules/schemas/schedule.js';
import { addDays, countMinutes, toLocalTime } from '../../rules/time.js';
import { Calendar } from '../../server/features/schedule/Calendar.js';
import { listRuleDates } from '../../server/features/schedule/ruleDates.js';
import {
  changeFrom,
  replacePlan,
} from '../../server/features/schedule/seriesChanges.js';
import { TIME_ZONE } from '../support/agency.js';
import { buildTimes, toAgencyInstant } from '../support/schedule.js';

const MONDAY = '2026-10-12';
const calendar = new Calendar(TIME_ZONE);

const createSeries = (recurrence, times = buildTimes(MONDAY)) =>
  replacePlan(calendar, { id: 'series' }, { ...times, recurrence, note: '' });
const expandSeries = (series, from = MONDAY, to = addDays(from, 365)) =>
  calendar.listOccurrences(series, { from, to });
const listDates = (...args) => expandSeries(...args).map(({ date }) => date);

const dateArbitrary = fc.nat(900).map(offset => addDays(MONDAY, offset));
const ruleArbitrary = fc
  .tuple(
    fc.constantFrom(
      'FREQ=DAILY',
      'FREQ=WEEKLY',
      'FREQ=WEEKLY;BYDAY=SU,TU,FR',
      'FREQ=WEEKLY;BYDAY=SU,MO;WKST=SU',
      'FREQ=MONTHLY;BYDAY=-1FR',
    ),
    fc.integer({ min: 1, max: 5 }),
  )
  .map(([rule, interval]) => `${rule};INTERVAL=${interval}`);

test.each([
  'FREQ=HOURLY',
  'FREQ=DAILY;BYHOUR=9,10',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;FREQ=WEEKLY',
  'FREQ=DAILY;UNTIL=20270231',
  'FREQ=DAILY;COUNT=2;UNTIL=20270101',
  'FREQ=WEEKLY;BYDAY=1MO',
  'BYDAY=MO',
  'every Monday',
])('the schema refuses %s', rule => {
  expect(recurrenceSchema.safeParse(rule).success).toBe(false);
});

test.each([
  'FREQ=MONTHLY;BYMONTH=4;BYMONTHDAY=31',
  'FREQ=DAILY;INTERVAL=7;BYDAY=TU',
  'FREQ=WEEKLY;BYDAY=FR;UNTIL=20261015',
  'FREQ=WEEKLY;BYDAY=MO;BYSETPOS=2',
])('%s never occurs', rule => {
  expect(() => createSeries(rule)).toThrow('rule_never_occurs');
});

test('a rule that the schema accepts gives dates or a 400', () => {
  const parts = [
    'INTERVAL=3',
    'BYDAY=MO,-2FR',
    'BYMONTHDAY=-1,13',
    'BYMONTH=2',
    'BYSETPOS=-1',
    'WKST=SU',
    'COUNT=400',
  ];
  const frequencies = fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY');
  fc.assert(
    fc.property(frequencies, fc.subarray(parts), (frequency, chosenParts) => {
      const rule = [`FREQ=${frequency}`, ...chosenParts].join(';');
      fc.pre(recurrenceSchema.safeParse(rule).success);
      try {
        return createSeries(rule).periods.length === 1;
      } catch (error) {
        return error.status === 400;
      }
    }),
  );
});

test.each([
  ['COUNT=2', '2026-10-13'],
  ['UNTIL=20261014', '2026-10-14'],
  ['UNTIL=20261014T130000Z', '2026-10-14'],
  ['UNTIL=20261014T125900Z', '2026-10-13'],
])('a daily 09:00 series with %s ends on %s', (end, expectedDate) => {
  expect(listDates(createSeries(`FREQ=DAILY;${end}`)).at(-1)).toBe(
    expectedDate,
  );
});

test('a start inside the spring gap moves forward', () => {
  const series = createSeries(
    'FREQ=DAILY',
    buildTimes(MONDAY, '02:30', '06:00'),
  );
  const [{ start }] = expandSeries(series, '2027-03-14');
  expect(toLocalTime(start, TIME_ZONE)).toBe('03:30');
});

test('the night of the autumn clock change is an hour longer', () => {
  const series = createSeries('FREQ=DAILY', {
    start: toAgencyInstant(MONDAY, '22:00'),
    end: toAgencyInstant(addDays(MONDAY, 1), '06:00'),
  });
  const [{ start, end }] = expandSeries(series, '2026-11-01');
  expect(countMinutes(start, end)).toBe(540);
});

test("a series expands alike whatever the process's time zone", () => {
  const series = createSeries('FREQ=WEEKLY');
  const range = { from: MONDAY, to: addDays(MONDAY, 365) };
  const script = `
    import { Calendar } from './server/features/schedule/Calendar.js';
    const [timeZone, series, range] = JSON.parse(process.argv[1]);
    console.log(JSON.stringify(new Calendar(timeZone).listOccurrences(series, range)));`;
  const output = execFileSync(
    process.execPath,
    [
      '--input-type=module',
      '-e',
      script,
      JSON.stringify([TIME_ZONE, series, range]),
    ],
    { env: { TZ: 'Asia/Tokyo' } },
  );
  expect(JSON.parse(output)).toEqual(calendar.listOccurrences(series, range));
});

test('any range of a series has the dates that counting from its start gives', () => {
  fc.assert(
    fc.property(ruleArbitrary, dateArbitrary, (rule, from) => {
      const to = addDays(from, 20);
      expect(listDates(createSeries(rule), from, to)).toEqual(
        listRuleDates(rule, MONDAY, MONDAY, to).filter(date => date >= from),
      );
    }),
  );
});

test('splitting a series any number of times keeps its dates', () => {
  const splitSeries = (series, date) =>
    changeFrom(calendar, series, date, { fields: { note: date } });
  fc.assert(
    fc.property(ruleArbitrary, fc.array(dateArbitrary), (rule, splitDates) => {
      const series = createSeries(rule);
      expect(listDates(splitDates.reduce(splitSeries, series))).toEqual(
        listDates(series),
      );
    }),
  );
});
