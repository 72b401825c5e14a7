import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { BODY_WIDTH, getInjuryMarkers } from '../../rules/bodyOutline.js';
import { getPendingDeadlines } from '../../rules/incidentDeadlines.js';
import { getPreviousQuarter } from '../../rules/periods.js';
import { addDays } from '../../rules/time.js';
import {
  addMovingAverages,
  countByWeek,
  summarizeGoal,
} from '../../rules/trends.js';

describe('summarizeGoal', () => {
  test.each([
    ['done', 75],
    ['prompting', 0.75],
    ['count', 3],
    ['minutes', 3],
  ])('four %s entries that sum to 3 make a day of %d', (measure, expected) => {
    const totals = [{ date: '2026-03-02', value: 3, count: 4 }];
    expect(summarizeGoal({ measure, target: 1 }, totals).average).toBe(
      expected,
    );
  });

  test('a day that equals the target is on target', () => {
    const totals = [
      { date: '2026-03-02', value: 4, count: 5 },
      { date: '2026-03-03', value: 3, count: 5 },
    ];
    const goal = { measure: 'done', target: 80 };
    expect(summarizeGoal(goal, totals).onTargetDayCount).toBe(1);
  });

  test('a period with no entries has no average', () => {
    expect(summarizeGoal({ measure: 'count' }, []).average).toBeNull();
  });
});

test('a moving average ignores gaps, and days more than a week old', () => {
  const days = addMovingAverages([
    { date: '2026-03-01', value: 10 },
    { date: '2026-03-07', value: 20 },
    { date: '2026-03-08', value: 40 },
  ]);
  expect(days.map(day => day.movingAverage)).toEqual([10, 15, 30]);
});

test('the quarter before January is in the previous year', () => {
  expect(getPreviousQuarter('2027-01-01')).toEqual({
    from: '2026-10-01',
    to: '2026-12-31',
  });
});

describe('countByWeek', () => {
  test('an observed week is zero, and an unobserved one is null', () => {
    const weeks = countByWeek([{ date: '2026-03-04', count: 2 }], {
      from: '2026-03-03',
      to: '2026-03-17',
      weekStartDay: 1,
      observedDates: ['2026-03-04', '2026-03-16'],
    });
    expect(weeks).toEqual([
      { weekStart: '2026-03-02', count: 2 },
      { weekStart: '2026-03-09', count: null },
      { weekStart: '2026-03-16', count: 0 },
    ]);
  });

  test('every entry falls in exactly one week', () => {
    const from = '2026-01-01';
    fc.assert(
      fc.property(fc.array(fc.nat(365)), fc.nat(6), (offsets, weekStartDay) => {
        const totals = offsets.map(offset => ({
          date: addDays(from, offset),
          count: 1,
        }));
        const weeks = countByWeek(totals, {
          from,
          to: addDays(from, 365),
          weekStartDay,
          observedDates: [],
        });
        expect(sumBy(weeks, week => week.count ?? 0)).toBe(offsets.length);
      }),
    );
  });
});

describe('getPendingDeadlines', () => {
  // Friday 6 March 2026, 9 p.m. in New York. The clocks change that Sunday.
  const incident = {
    status: 'submitted',
    type: 'abuse',
    severity: 'high',
    occurredAt: '2026-03-06T15:00:00.000Z',
    discoveredAt: '2026-03-07T02:00:00.000Z',
    reports: [],
  };
  const getDueTimes = (rule, changes) =>
    getPendingDeadlines(
      { ...incident, ...changes },
      [{ types: [], severities: [], countsFrom: 'discovery', ...rule }],
      'America/New_York',
    ).map(deadline => deadline.dueAt);

  test.each([
    [{ hours: 4 }, '2026-03-07T06:00:00.000Z'],
    [{ hours: 48, countsFrom: 'occurrence' }, '2026-03-08T15:00:00.000Z'],
    [{ nextWorkdayTime: '15:00' }, '2026-03-09T19:00:00.000Z'],
    [{ hours: 96, nextWorkdayTime: '15:00' }, '2026-03-11T02:00:00.000Z'],
  ])('the rule %j is due at %s', (rule, expected) => {
    expect(getDueTimes(rule)).toEqual([expected]);
  });

  test('a rule must match both the type and the severity', () => {
    const rule = { hours: 4, types: ['abuse'], severities: ['critical'] };
    expect(getDueTimes(rule)).toEqual([]);
  });

  test.each([{ status: 'closed' }, { voidedAt: incident.discoveredAt }])(
    'an incident with %j has no deadline',
    changes => {
      expect(getDueTimes({ hours: 4 }, changes)).toEqual([]);
    },
  );
});

describe('getInjuryMarkers', () => {
  test("the right hand is on the viewer's left only from the front", () => {
    const getMarkerX = side =>
      getInjuryMarkers([{ side, region: 'right_hand' }], side)[0].x;
    expect(getMarkerX('front')).toBeLessThan(BODY_WIDTH / 2);
    expect(getMarkerX('back')).toBeGreaterThan(BODY_WIDTH / 2);
  });

  test('injuries in one region share a marker', () => {
    const injuries = [
      { side: 'front', region: 'neck' },
      { side: 'back', region: 'neck' },
      { side: 'front', region: 'neck' },
    ];
    expect(getInjuryMarkers(injuries, 'front')).toMatchObject([
      { label: '1,3' },
    ]);
  });
});
