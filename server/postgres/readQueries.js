import { Statement } from './Statement.js';

/** Compiles the keyset condition. Null is the largest sort value. */
function compileAfter(statement, { sort, direction, after }) {
  const column = `t.${statement.quoteColumn(sort)}`;
  const isAscending = direction === 'asc';
  const operator = isAscending ? '>' : '<';
  const id = statement.bind(after.id);
  if (after.value === null) {
    const laterNulls = `(${column} IS NULL AND t.id ${operator} ${id})`;
    return isAscending
      ? laterNulls
      : `(${laterNulls} OR ${column} IS NOT NULL)`;
  }
  const value = statement.bind(after.value);
  const laterValues = `(${column}, t.id) ${operator} (${value}, ${id})`;
  return isAscending && statement.table.columns[sort].nullable
    ? `(${laterValues} OR ${column} IS NULL)`
    : laterValues;
}

function compileOrder(statement, { sort, direction }) {
  if (!sort) {
    return '';
  }
  const keyword = direction === 'desc' ? 'DESC' : 'ASC';
  return ` ORDER BY t.${statement.quoteColumn(sort)} ${keyword}, t.id ${keyword}`;
}

// A literal limit lets PostgreSQL reuse the prepared statement's plan.
const compileLimit = ({ limit }) => (limit ? ` LIMIT ${Number(limit)}` : '');

function compileScan(statement, query, columns, condition) {
  const after = query.after ? ` AND ${compileAfter(statement, query)}` : '';
  const order = compileOrder(statement, query) + compileLimit(query);
  return `SELECT ${columns} FROM "${statement.table.sqlName}" t WHERE (${condition})${after}${order}`;
}

/** Selects the keys of one branch's first page, per partition if it has any. */
function compileBranchKeys(statement, query, conditions) {
  const keys = `t.org_id, t.id, t.${statement.quoteColumn(query.sort)}`;
  const partition = conditions.find(each => each.operator === 'partitions');
  const condition = statement.compileConditions(
    conditions.filter(each => each !== partition),
  );
  if (!partition) {
    return `(${compileScan(statement, query, keys, condition)})`;
  }
  const values = statement.bindArray(partition.field, partition.value);
  const inPartition = `${condition} AND t.${statement.quoteColumn(partition.field)} = partition.value`;
  return `(SELECT page.* FROM unnest(${values}) partition(value), LATERAL (${compileScan(statement, query, keys, inPartition)}) page)`;
}

/** An OR can't follow an index's order, so each branch is paged, then merged. */
function compileMergedPage(statement, query) {
  const union = query.branches
    .map(conditions => compileBranchKeys(statement, query, conditions))
    .join(' UNION ');
  const order = compileOrder(statement, query) + compileLimit(query);
  return `SELECT whole.* FROM (SELECT * FROM (${union}) t${order}) keys, LATERAL (SELECT * FROM "${statement.table.sqlName}" WHERE org_id = keys.org_id AND id = keys.id LIMIT 1) whole`;
}

// These are tested in an index, so that only the matching rows are fetched.
const keyFirstOperators = ['partitions', 'contains'];

const needsMerge = ({ branches, sort, limit, forUpdate }) =>
  Boolean(sort && limit) &&
  sort !== 'id' &&
  !forUpdate &&
  (branches.length > 1 ||
    branches.some(conditions =>
      conditions.some(each => keyFirstOperators.includes(each.operator)),
    ));

function compileRows(statement, query) {
  if (needsMerge(query)) {
    return compileMergedPage(statement, query);
  }
  const condition = statement.compileBranches(query.branches);
  const lock = query.forUpdate ? ' FOR NO KEY UPDATE' : '';
  return compileScan(statement, query, '*', condition) + lock;
}

export function buildSelect(table, query) {
  const statement = new Statement(table);
  const source = `(${compileRows(statement, query)}) t`;
  const text =
    statement.compileProjection(query.fields, source) +
    compileOrder(statement, query);
  return { text, values: statement.values };
}

export function buildAggregate(table, { branches, groupBy, sum }) {
  const statement = new Statement(table);
  const toColumn = field => `t.${statement.quoteColumn(field)}`;
  const columns = [
    ...groupBy.map(field => `${toColumn(field)} AS "${field}"`),
    ...sum.map(field => `coalesce(sum(${toColumn(field)}), 0) AS "${field}"`),
    'count(*) AS count',
  ];
  const groups = groupBy.map(toColumn).join(', ') || '()';
  const text = `SELECT ${columns.join(', ')} FROM "${table.sqlName}" t WHERE ${statement.compileBranches(branches)} GROUP BY ${groups} HAVING count(*) > 0`;
  return { text, values: statement.values };
}
