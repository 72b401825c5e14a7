// Compares a billed visit with its current times. A `line` is as in `ledger.js`.
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import { countVisitUnits } from './units.js';

function findDateTerms(billedLines, date, authorizations) {
  const authorization = authorizations.find(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
  return (
    billedLines.find(line => line.serviceDate === date) ?? {
      ...billedLines[0],
      serviceDate: date,
      authorizationId: authorization?.id ?? null,
    }
  );
}

/**
 * Returns a line for each of `days`, on the terms of `billedLines`. A date that
 * wasn't billed takes whichever of `authorizations` covers it.
 */
export function recountLines(billedLines, days, authorizations) {
  const lines = days.map(({ date, minutes }) => ({
    ...findDateTerms(billedLines, date, authorizations),
    minutes,
  }));
  return lines.map((line, index) => {
    const earlierLines = lines
      .slice(0, index)
      .filter(({ unit }) => unit === line.unit);
    const units =
      countVisitUnits([...earlierLines, line], line) -
      countVisitUnits(earlierLines, line);
    return { ...line, units };
  });
}

const summarizeLines = lines => ({
  minutes: sumBy(lines, 'minutes'),
  units: sumBy(lines, 'units'),
  unitsByDate: Object.fromEntries(
    lines
      .filter(line => line.units > 0)
      .map(line => [line.serviceDate, line.units]),
  ),
});

/** The payer has the units of the last resolved adjustment that states any. */
function summarizeClaim(billedLines, resolvedAdjustments) {
  const adjustment = resolvedAdjustments.findLast(
    ({ currentUnits }) => currentUnits !== null,
  );
  if (!adjustment) {
    const cents = sumBy(billedLines, 'amountCents');
    return { ...summarizeLines(billedLines), cents };
  }
  return {
    minutes: adjustment.currentMinutes,
    units: adjustment.currentUnits,
    unitsByDate: adjustment.currentUnitsByDate,
    cents: null,
  };
}

/**
 * Returns an adjustment's figures for the part of a visit under one authorization.
 * `resolvedAdjustments` are oldest first. `needsRecount` omits the current units.
 */
export function compareUnits({
  billedLines,
  currentLines,
  resolvedAdjustments,
  needsRecount,
}) {
  const billed = summarizeClaim(billedLines, resolvedAdjustments);
  const current = summarizeLines(currentLines);
  const figures = {
    billedMinutes: billed.minutes,
    billedUnits: billed.units,
    billedUnitsByDate: billed.unitsByDate,
    billedCents: billed.cents,
    currentMinutes: current.minutes,
  };
  const lineUnits = sumBy(billedLines, 'units');
  const countedUnits = lineUnits + sumBy(resolvedAdjustments, 'unitChange');
  if (needsRecount) {
    return { ...figures, unitChange: lineUnits - countedUnits };
  }
  return {
    ...figures,
    currentUnits: current.units,
    currentUnitsByDate: current.unitsByDate,
    unitChange: current.units - countedUnits,
  };
}

/** Tells whether a result of `compareUnits` needs a recount or has other units. */
export const changesClaim = ({ billedUnitsByDate, currentUnitsByDate }) =>
  !currentUnitsByDate || !isEqual(billedUnitsByDate, currentUnitsByDate);
