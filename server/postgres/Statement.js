import pg from 'pg';

const comparisonOperators = { eq: '=', gt: '>', gte: '>=', lt: '<', lte: '<=' };

const sqlTypes = {
  integer: 'bigint',
  number: 'float8',
  timestamp: 'timestamptz',
  json: 'jsonb',
};

// One status can match nearly every row and another none, so each needs its own
// plan. A prepared statement shares one plan among the values of a parameter.
const STATUS_FIELD_PATTERN = /status$/i;

// Field lists come from the code, never from a request, so they are few.
const projections = new Map();

/**
 * Collects the parameters of one statement on `table`, whose alias is `t`.
 * Identifiers come only from table definitions, and every value but a status is bound.
 */
export class Statement {
  values = [];

  constructor(table) {
    this.table = table;
  }

  bind(value) {
    return `$${this.values.push(value)}`;
  }

  bindArray(field, values) {
    const { type, encrypted } = this.table.columns[field];
    const sqlType = encrypted ? 'bytea' : (sqlTypes[type] ?? type);
    return `${this.bind(values)}::${sqlType}[]`;
  }

  quoteColumn(field) {
    const column = this.table.columns[field];
    if (!column) {
      throw new Error(`Table ${this.table.name} has no column ${field}`);
    }
    return `"${column.sqlName}"`;
  }

  /** `branches` are alternatives, each a list of conditions. */
  compileBranches(branches) {
    const clauses = branches.map(each => `(${this.compileConditions(each)})`);
    return clauses.join(' OR ') || 'FALSE';
  }

  compileConditions(conditions) {
    const clauses = conditions.map(condition =>
      condition.alternatives
        ? `(${this.compileBranches(condition.alternatives)})`
        : this.#compileComparison(condition),
    );
    return clauses.join(' AND ') || 'TRUE';
  }

  /** Selects `fields` from `source`, with one index lookup per joined row. */
  compileProjection(fields, source) {
    const key = `${this.table.name} ${fields}`;
    if (!projections.has(key)) {
      projections.set(key, this.#buildProjection(fields));
    }
    const { columns, joins } = projections.get(key);
    return `SELECT ${columns} FROM ${source} ${joins}`;
  }

  #buildProjection(fields) {
    const joinClauses = new Map();
    const columns = fields.map(field => {
      const join = this.table.joins[field];
      if (!join) {
        return `t.${this.quoteColumn(field)} AS "${field}"`;
      }
      const foreignKey = this.quoteColumn(join.foreignKey);
      joinClauses.set(
        join.foreignKey,
        ` LEFT JOIN LATERAL (SELECT * FROM "${join.sqlTable}" WHERE org_id = t.org_id AND id = t.${foreignKey} LIMIT 1) "${join.foreignKey}" ON TRUE`,
      );
      return `"${join.foreignKey}"."${join.sqlName}" AS "${field}"`;
    });
    return {
      columns: columns.join(', '),
      joins: [...joinClauses.values()].join(''),
    };
  }

  #compileComparison({ field, operator, value }) {
    const column = `t.${this.quoteColumn(field)}`;
    if (value === null) {
      return `${column} IS ${operator === 'ne' ? 'NOT NULL' : 'NULL'}`;
    }
    if (['eq', 'in'].includes(operator) && STATUS_FIELD_PATTERN.test(field)) {
      const literals = [value].flat().map(pg.escapeLiteral);
      return `${column} IN (${literals.join(', ') || 'NULL'})`;
    }
    switch (operator) {
      case 'ne':
        return `${column} IS DISTINCT FROM ${this.bind(value)}`;
      case 'in':
      case 'partitions':
        return `${column} = ANY(${this.bindArray(field, value)})`;
      case 'notIn':
        return `${column} <> ALL(${this.bindArray(field, value)})`;
      case 'contains':
        return `strpos(${column}, ${this.bind(value)}) > 0`;
      case 'includesAny':
        return `${column} ?| ${this.bind(value)}::text[]`;
      case 'includesNone':
        return `NOT (${column} ?| ${this.bind(value)}::text[])`;
      default:
        return `${column} ${comparisonOperators[operator]} ${this.bind(value)}`;
    }
  }
}
