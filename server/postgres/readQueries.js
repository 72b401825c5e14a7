import partition from 'lodash/partition.js';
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

const compileAfterClause = (statement, query) =>
  query.after ? ` AND ${compileAfter(statement, query)}` : '';

function compileOrder(statement, { sort, direction }, alias = 't') {
  if (!sort) {
    return '';
  }
  const keyword = direction === 'desc' ? 'DESC' : 'ASC';
  return ` ORDER BY ${alias}.${statement.quoteColumn(sort)} ${keyword}, ${alias}.id ${keyword}`;
}

// A literal limit lets PostgreSQL reuse the prepared statement's plan.
const compileLimit = ({ limit }) => (limit ? ` LIMIT ${Number(limit)}` : '');

const compilePageOrder = (statement, query) =>
  compileOrder(statement, query) + compileLimit(query);

function compileScan(statement, query, columns, condition) {
  const after = compileAfterClause(statement, query);
  const order = compilePageOrder(statement, query);
  return `SELECT ${columns} FROM "${statement.table.sqlName}" t WHERE (${condition})${after}${order}`;
}

/** Selects the keys of one branch's first page, per partition if it has any. */
function compileBranchKeys(statement, query, conditions) {
  const keys = `t.org_id, t.id, t.${statement.quoteColumn(query.sort)}`;
  const partitions = conditions.find(each => each.operator === 'partitions');
  const condition = statement.compileConditions(
    conditions.filter(each => each !== partitions),
  );
  if (!partitions) {
    return `(${compileScan(statement, query, keys, condition)})`;
  }
  const values = statement.bindArray(partitions.field, partitions.value);
  const inPartition = `${condition} AND t.${statement.quoteColumn(partitions.field)} = partition.value`;
  return `(SELECT t.* FROM unnest(${values}) partition(value), LATERAL (${compileScan(statement, query, keys, inPartition)}) t${compilePageOrder(statement, query)})`;
}

/** An OR can't follow an index's order, so each branch is paged, then merged. */
function compileMergedPage(statement, query) {
  const union = query.branches
    .map(conditions => compileBranchKeys(statement, query, conditions))
    .join(' UNION ');
  const order = compilePageOrder(statement, query);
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

const TRIGRAM_PATTERN = /^.{3}/u;
const trigramFields = ['orgId', 'id', 'searchText'];

/** Returns three characters that every match of a name search has, if there are any. */
function findTrigram(table, { branches, sort, forUpdate }) {
  const canUseTrigrams =
    table.trigramTable &&
    sort === 'searchText' &&
    branches.length === 1 &&
    !forUpdate;
  if (!canUseTrigrams) {
    return undefined;
  }
  return branches[0]
    .filter(({ field, operator }) => field === sort && operator === 'contains')
    .flatMap(({ value }) => value.match(TRIGRAM_PATTERN) ?? [])[0];
}

function compileTrigramPage(statement, query, trigram) {
  const { sqlName, trigramTable } = statement.table;
  const [keyCondition, rowCondition] = partition(query.branches[0], each =>
    trigramFields.includes(each.field),
  ).map(conditions => statement.compileConditions(conditions));
  const keys = `SELECT * FROM "${trigramTable}" t WHERE trigram = ${statement.bind(trigram)} AND ${keyCondition}${compileAfterClause(statement, query)}`;
  const row = `SELECT * FROM "${sqlName}" t WHERE org_id = keys.org_id AND id = keys.id AND ${rowCondition} LIMIT 1`;
  return `SELECT whole.* FROM (${keys}) keys, LATERAL (${row}) whole${compileOrder(statement, query, 'keys')}${compileLimit(query)}`;
}

function compileRows(statement, query) {
  const trigram = findTrigram(statement.table, query);
  if (trigram) {
    return compileTrigramPage(statement, query, trigram);
  }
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
