// A `visit` is `{ id, clientId, serviceId, effectiveStart, effectiveEnd,
// groupSize }`. A `line` is the part of a visit on one date of service.
import { createDaySplitter, toSpan } from '../daySpans.js';
import { createCoverageFinder, findRate, joinModifiers } from './coverage.js';
import { countBillingUnits, DEFAULT_UNIT, isCountedByDate } from './units.js';

const EMPTY_TALLY = { minutes: 0, units: 0 };

/** Lines with the same key add up their minutes before rounding. */
function getTallyKey(line) {
  if (!isCountedByDate(line)) {
    return `${line.shiftId} ${line.unit}`;
  }
  const dateKey = `${line.clientId} ${line.serviceId} ${line.serviceDate} ${line.unit}`;
  return line.unit === 'day'
    ? dateKey
    : `${dateKey} ${line.modifiers} ${line.rateCents}`;
}

const addToTally = (tally, line) => ({
  minutes: tally.minutes + line.minutes,
  units: tally.units + line.units,
});

function describeLine(visit, day, { authorization, payer, terms }) {
  const rate = terms && findRate(terms.rates, day.date, visit.groupSize);
  return {
    shiftId: visit.id,
    clientId: visit.clientId,
    serviceId: visit.serviceId,
    payerId: payer?.id ?? null,
    authorizationId: authorization?.id ?? null,
    serviceDate: day.date,
    minutes: day.minutes,
    unit: terms?.unit ?? DEFAULT_UNIT,
    rounding: payer?.rounding ?? 'per_visit',
    procedureCode: terms?.procedureCode ?? null,
    modifiers: joinModifiers(terms, rate),
    placeOfService: terms?.placeOfService ?? null,
    groupSize: visit.groupSize,
    rateCents: rate?.cents ?? null,
  };
}

/**
 * Prices visits one after another, against what is billed already.
 *
 * `setup` has `timeZone`, `payers`, `serviceTerms`, `authorizations` (each with
 * its `billedUnits`) and the `billedLines` that share a date with the visits.
 */
export function createLedger(setup) {
  const splitByDay = createDaySplitter(setup.timeZone);
  const findCoverage = createCoverageFinder(setup);
  const usedUnits = new Map(
    setup.authorizations.map(({ id, billedUnits }) => [id, billedUnits]),
  );
  const dateTallies = new Map();

  function tallyByDate(lines) {
    for (const line of lines.filter(isCountedByDate)) {
      const key = getTallyKey(line);
      const tally = dateTallies.get(key) ?? EMPTY_TALLY;
      dateTallies.set(key, addToTally(tally, line));
    }
  }
  tallyByDate(setup.billedLines);

  return {
    getUsedUnits: authorizationId => usedUnits.get(authorizationId),

    /**
     * Returns `{ line, coverage }` for each date of `visit`, recording nothing.
     * A line gets the units by which its minutes raise the rounded tally, so
     * the lines of a tally always add up to its total rounded once.
     */
    priceVisit(visit) {
      if (!visit.effectiveEnd) {
        return [];
      }
      const days = splitByDay(toSpan(visit.effectiveStart, visit.effectiveEnd));
      const visitTallies = new Map();
      return days.map(day => {
        const coverage = findCoverage(visit, day.date);
        const line = describeLine(visit, day, coverage);
        const key = getTallyKey(line);
        const tally =
          visitTallies.get(key) ?? dateTallies.get(key) ?? EMPTY_TALLY;
        const total = countBillingUnits(tally.minutes + line.minutes, line);
        line.units = Math.max(0, total - tally.units);
        line.amountCents = line.units * (line.rateCents ?? 0);
        visitTallies.set(key, addToTally(tally, line));
        return { line, coverage };
      });
    },

    recordLines(lines) {
      tallyByDate(lines);
      for (const { authorizationId: id, units } of lines) {
        if (id) {
          usedUnits.set(id, usedUnits.get(id) + units);
        }
      }
    },
  };
}
