import { findCurrentVisit, hasClockInOpened } from '../../rules/occurrences.js';
import { summarizeSchedule } from '../../rules/scheduleSummary.js';
import { layoutDay } from '../../src/screens/schedule/calendar/layoutDay.js';
import { TIME_ZONE } from '../support/agency.js';
import { buildTimes, toAgencyInstant } from '../support/schedule.js';

const DATE = '2026-10-12';
const NEXT_DATE = '2026-10-13';

const buildVisit = (id, values) => ({
  id,
  assignmentId: id,
  staffId: id,
  serviceId: 'service',
  serviceName: 'Day habilitation',
  clients: [{ id: 'ana', displayName: 'Ana' }],
  shifts: [],
  date: DATE,
  endDate: DATE,
  ...buildTimes(DATE),
  ...values,
});

const layOut = (visits, date = DATE) =>
  layoutDay(visits, { date, timeZone: TIME_ZONE, minMinutes: 60 });

test('the summary counts a shared group once for its client and twice for its staff', () => {
  const { start, end } = buildTimes(DATE, '09:00', '10:30');
  const shift = {
    assignmentId: 'first',
    staffId: 'first',
    clientId: 'ana',
    effectiveStart: start,
    effectiveEnd: end,
  };
  const visits = ['first', 'second'].map(id =>
    buildVisit(id, { groupId: 'group', shifts: [shift] }),
  );
  expect(summarizeSchedule(visits)).toMatchObject({
    byClient: [{ plannedMinutes: 120, workedMinutes: 90 }],
    byService: [{ plannedMinutes: 240, workedMinutes: 90 }],
  });
});

test('the summary leaves out activities and cancelled visits', () => {
  const occurrences = [
    buildVisit('activity', { serviceId: null }),
    buildVisit('visit', { status: 'cancelled' }),
  ];
  expect(summarizeSchedule(occurrences).plannedMinutes).toBe(0);
});

test('only overlapping blocks share the width of a day', () => {
  const visits = [
    buildVisit('first'),
    buildVisit('second', buildTimes(DATE, '10:00', '12:00')),
    buildVisit('third', buildTimes(DATE, '12:00', '13:00')),
  ];
  expect(layOut(visits)).toMatchObject([
    { lane: 0, laneCount: 2 },
    { lane: 1, laneCount: 2 },
    { lane: 0, laneCount: 1 },
  ]);
});

test('an overnight block is cut at midnight', () => {
  const visit = buildVisit('night', {
    start: toAgencyInstant(DATE, '22:00'),
    end: toAgencyInstant(NEXT_DATE, '06:00'),
    endDate: NEXT_DATE,
  });
  expect(
    [DATE, NEXT_DATE].flatMap(date => layOut([visit], date)),
  ).toMatchObject([
    { startMinute: 22 * 60, endMinute: 24 * 60 },
    { startMinute: 0, endMinute: 6 * 60 },
  ]);
});

test.each([
  [['missed', 'late', 'upcoming'], 'late'],
  [['late', 'running', 'upcoming'], 'running'],
  [['done', 'cancelled'], undefined],
])('of visits that are %j, the current one is %s', (statuses, expected) => {
  const visits = statuses.map(status => ({ status }));
  expect(findCurrentVisit(visits)?.status).toBe(expected);
});

test.each([
  ['21:59', false],
  ['22:00', true],
])(
  'at %s, clock-in for a visit at midnight has opened: %s',
  (time, expected) => {
    const visit = { date: NEXT_DATE, ...buildTimes(NEXT_DATE, '00:00') };
    const now = toAgencyInstant(DATE, time);
    expect(hasClockInOpened(visit, { today: DATE, now })).toBe(expected);
  },
);
