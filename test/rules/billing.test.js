import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { getAuthorizationUsage } from '../../rules/billing/authorizations.js';
import {
  createCoverageFinder,
  findRate,
} from '../../rules/billing/coverage.js';
import { assessVisits } from '../../rules/billing/holds.js';
import { createLedger } from '../../rules/billing/ledger.js';
import { parseCents, toDollarText } from '../../rules/billing/money.js';
import {
  addPrecedingGaps,
  suggestNextPeriod,
} from '../../rules/billing/periods.js';
import { addToTotals, createTotals } from '../../rules/billing/totals.js';
import {
  billingUnits,
  getMaxUnits,
  roundingRules,
} from '../../rules/billing/units.js';
import { addMinutes, countMinutes, toInstant } from '../../rules/time.js';
import { countUnits } from '../../rules/units.js';

const NEW_YORK = 'America/New_York';
const HALLOWEEN = toInstant('2026-10-31', '00:00', NEW_YORK);

/** `startMinute` counts from the start of 31 October 2026. */
const buildVisit = (startMinute, minutes, clientId = 'ana') => ({
  id: `${clientId} ${startMinute}`,
  clientId,
  serviceId: 'care',
  effectiveStart: addMinutes(HALLOWEEN, startMinute),
  effectiveEnd: addMinutes(HALLOWEEN, startMinute + minutes),
  groupSize: 1,
  logStatus: 'approved',
  missingClientFields: [],
  releases: {},
});

const buildLedger = ({ unit = 'quarter_hour', cents = 650, ...payer } = {}) =>
  createLedger({
    timeZone: NEW_YORK,
    payers: [{ id: 'state', rounding: 'per_visit', ...payer }],
    serviceTerms: [
      {
        payerId: 'state',
        serviceId: 'care',
        unit,
        rates: [{ startDate: '2026-01-01', groupSize: 1, cents }],
      },
    ],
    authorizations: [],
    billedLines: [],
  });

function billVisits(visits, terms) {
  const ledger = buildLedger(terms);
  return assessVisits(visits, ledger).flatMap(({ lines }) => lines);
}

const anyVisit = fc
  .tuple(fc.nat(4000), fc.nat(2000), fc.constantFrom('ana', 'marcus'))
  .map(values => buildVisit(...values));

const anyTerms = fc.record({
  unit: fc.constantFrom(...billingUnits),
  rounding: fc.constantFrom(...roundingRules),
  cents: fc.integer({ min: 1, max: 1000000 }),
});

test('visits never have more units than their upper bound', () => {
  fc.assert(
    fc.property(fc.array(anyVisit), anyTerms, (visits, terms) => {
      const lines = billVisits(visits, terms);
      const sums = { count: visits.length, minutes: sumBy(lines, 'minutes') };
      expect(sumBy(lines, 'units')).toBeLessThanOrEqual(
        getMaxUnits(sums, terms.unit),
      );
    }),
  );
});

test('the night when the clocks go back is 8 units on the first day and 28 on the second', () => {
  expect(billVisits([buildVisit(22 * 60, 540)])).toMatchObject([
    { serviceDate: '2026-10-31', units: 8 },
    { serviceDate: '2026-11-01', units: 28 },
  ]);
});

test.each([
  ['quarter_hour', 'per_visit', [38], 3],
  ['quarter_hour', 'per_visit', [20, 20], 2],
  ['quarter_hour', 'daily_total', [20, 20], 3],
  ['quarter_hour', 'whole_units', [38], 2],
  ['hour', 'per_visit', [89], 1],
  ['hour', 'per_visit', [90], 2],
  ['hour', 'whole_units', [119], 1],
  ['day', 'per_visit', [20, 200], 1],
])(
  'by the %s and %s, visits of %j minutes are %i units',
  (unit, rounding, lengths, expected) => {
    const visits = lengths.map((minutes, index) =>
      buildVisit(index * 300, minutes),
    );
    expect(sumBy(billVisits(visits, { unit, rounding }), 'units')).toBe(
      expected,
    );
  },
);

test("by default a visit's lines add up to its log's units", () => {
  fc.assert(
    fc.property(anyVisit, visit => {
      expect(sumBy(billVisits([visit]), 'units')).toBe(
        countUnits(countMinutes(visit.effectiveStart, visit.effectiveEnd)),
      );
    }),
  );
});

test("a daily total rounds each client's day once, in any order of visits", () => {
  fc.assert(
    fc.property(fc.array(anyVisit), visits => {
      const lines = billVisits(visits, { rounding: 'daily_total' });
      const days = Object.values(
        groupBy(lines, line => line.clientId + line.serviceDate),
      );
      expect(days.map(day => sumBy(day, 'units'))).toEqual(
        days.map(day => countUnits(sumBy(day, 'minutes'))),
      );
    }),
  );
});

test('lines add up to the total and to each kind of subtotal, in whole cents', () => {
  fc.assert(
    fc.property(fc.array(anyVisit), anyTerms, (visits, terms) => {
      const lines = billVisits(visits, terms);
      const totals = addToTotals(createTotals(), lines);
      const expectedCents = sumBy(lines, 'units') * terms.cents;
      expect(Number.isInteger(expectedCents)).toBe(true);
      expect(totals.totalCents).toBe(expectedCents);
      for (const group of [totals.byPayer, totals.byClient, totals.byService]) {
        expect(sumBy([...group.values()], 'amountCents')).toBe(expectedCents);
      }
    }),
  );
});

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'with EVV required by the payer (%s) and the service (%s), a queued visit is held: %s',
  (requiresEvv, needsEvv, expected) => {
    const visit = { ...buildVisit(0, 60), needsEvv, evvStatus: 'queued' };
    const [{ isHeld }] = assessVisits([visit], buildLedger({ requiresEvv }));
    expect(isHeld).toBe(expected);
  },
);

test('a group takes the latest rate of the largest size that it reaches', () => {
  const rates = [
    { startDate: '2026-06-01', groupSize: 1, cents: 700 },
    { startDate: '2026-01-01', groupSize: 2, cents: 390 },
    { startDate: '2026-03-01', groupSize: 2, cents: 400 },
    { startDate: '2026-01-01', groupSize: 4, cents: 250 },
  ];
  expect(findRate(rates, '2026-10-31', 3).cents).toBe(400);
});

test("the payer isn't guessed when two pay for the service and no authorization says which", () => {
  const payerIds = ['state', 'county'];
  const findCoverage = createCoverageFinder({
    payers: payerIds.map(id => ({ id })),
    serviceTerms: payerIds.map(payerId => ({ payerId, serviceId: 'care' })),
    authorizations: [],
  });
  expect(findCoverage(buildVisit(0, 60), '2026-10-31')).toEqual({
    isPayerUnknown: true,
  });
});

test.each([
  [0, 'active', null],
  [10, 'active', '2026-04-10'],
  [50, 'running_out', '2026-01-20'],
  [100, 'exhausted', null],
])(
  'after %i of 100 units in ten days, an authorization is %s and runs out on %s',
  (usedUnits, status, runOutDate) => {
    const authorization = {
      startDate: '2026-01-01',
      endDate: '2026-12-31',
      units: 100,
    };
    expect(
      getAuthorizationUsage(authorization, usedUnits, '2026-01-10'),
    ).toMatchObject({ status, runOutDate });
  },
);

test('any amount survives being shown in dollars and typed again', () => {
  fc.assert(
    fc.property(fc.nat(), cents => {
      expect(parseCents(toDollarText(cents))).toBe(cents);
    }),
  );
});

test.each([
  ['$1,207.15', 120715],
  ['7,15', NaN],
])('the typed rate %s is %s cents', (text, expected) => {
  expect(parseCents(text)).toBe(expected);
});

test('a fraction of a cent is not rounded into a rate', () => {
  expect(parseCents('6.505')).toBeNaN();
});

test.each([
  ['2027-01-01', '2027-01-31', '2027-02-28'],
  ['2027-01-04', '2027-01-17', '2027-01-31'],
])(
  'the cycle after %s to %s ends on %s',
  (periodStart, periodEnd, expected) => {
    expect(suggestNextPeriod({ periodStart, periodEnd }).periodEnd).toBe(
      expected,
    );
  },
);

test('dates between two cycles are a gap before the later one', () => {
  const cycles = addPrecedingGaps([
    { periodStart: '2027-03-02', periodEnd: '2027-03-31' },
    { periodStart: '2027-02-01', periodEnd: '2027-02-28' },
    { periodStart: '2027-01-01', periodEnd: '2027-01-31' },
  ]);
  expect(cycles.map(cycle => cycle.gap)).toEqual([
    { from: '2027-03-01', to: '2027-03-01' },
    null,
    null,
  ]);
});
