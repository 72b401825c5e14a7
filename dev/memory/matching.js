const comparisons = {
  eq: (stored, value) => stored === value,
  ne: (stored, value) => stored !== value,
  gt: (stored, value) => stored !== null && stored > value,
  gte: (stored, value) => stored !== null && stored >= value,
  lt: (stored, value) => stored !== null && stored < value,
  lte: (stored, value) => stored !== null && stored <= value,
  in: (stored, values) => stored !== null && values.includes(stored),
  notIn: (stored, values) => stored !== null && !values.includes(stored),
  partitions: (stored, values) => values.includes(stored),
  contains: (stored, value) => stored !== null && stored.includes(value),
  includesAny: (stored, values) => stored.some(each => values.includes(each)),
  includesNone: (stored, values) => !comparisons.includesAny(stored, values),
};

/** `branches` are alternatives, each a list of conditions. */
export const matchesBranches = (row, branches) =>
  branches.some(conditions =>
    conditions.every(({ alternatives, field, operator, value }) =>
      alternatives
        ? matchesBranches(row, alternatives)
        : comparisons[operator](row[field], value),
    ),
  );

/** Null is the largest value, as in PostgreSQL. */
function compareValues(first, second) {
  if (first === second) {
    return 0;
  }
  return second === null || (first !== null && first < second) ? -1 : 1;
}

export const createRowComparator = (sort, direction) => (first, second) =>
  (direction === 'desc' ? -1 : 1) *
  (compareValues(first[sort], second[sort]) ||
    compareValues(first.id, second.id));
