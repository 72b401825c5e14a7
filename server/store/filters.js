// A filter maps fields to a value, null, or operators: `ne`, `gt`, `gte`, `lt`,
// `lte`, `in`, `notIn`, `contains` (substring), `includesAny` and `includesNone` (a
// JSON list of strings that has one, or none, of the given ones) and `partitions`.
// The keys `or` and `and` take lists of filters. `partitions` matches like `in`;
// it tells PostgreSQL to read each value's first page from an index, and merge.
import { toSearchTerms } from '../../rules/searchText.js';
import { addDays, getStartOfDay } from '../../rules/time.js';
import { cleanText } from './rowCodec.js';

/** Matches the rows whose `searchText` has every word of `query`. */
export const createSearchFilter = (query = '') => ({
  and: toSearchTerms(query).map(term => ({ searchText: { contains: term } })),
});

/** Matches `field` between the inclusive bounds `from` and `to`, if given. */
export const createRangeFilter = (field, { from, to }) => ({
  [field]: { ...(from && { gte: from }), ...(to && { lte: to }) },
});

/** Matches the instants in `field` on the local dates `from` through `to`. */
export const createDayRangeFilter = (field, { from, to }, timeZone) => ({
  [field]: {
    ...(from && { gte: getStartOfDay(from, timeZone) }),
    ...(to && { lt: getStartOfDay(addDays(to, 1), timeZone) }),
  },
});

function toComparison(table, field, operator, value) {
  const column = table.columns[field];
  if (!column || (column.encrypted && value !== null)) {
    throw new Error(`${table.name}.${field} is not a filterable column`);
  }
  if (value === undefined) {
    throw new Error(`The filter on ${table.name}.${field} is undefined`);
  }
  const cleanValue = typeof value === 'string' ? cleanText(value) : value;
  return { field, operator, value: cleanValue };
}

/**
 * Flattens `filter` into the conditions that the databases evaluate. Each is
 * `{ field, operator, value }` or `{ alternatives: [conditions] }`.
 */
export function toConditions(table, filter, conditions = []) {
  for (const key of Object.keys(filter)) {
    const value = filter[key];
    if (key === 'and') {
      value.forEach(each => toConditions(table, each, conditions));
    } else if (key === 'or') {
      const alternatives = value.map(each => toConditions(table, each));
      conditions.push({ alternatives });
    } else if (value !== null && typeof value === 'object') {
      for (const operator of Object.keys(value)) {
        conditions.push(toComparison(table, key, operator, value[operator]));
      }
    } else {
      conditions.push(toComparison(table, key, 'eq', value));
    }
  }
  return conditions;
}
