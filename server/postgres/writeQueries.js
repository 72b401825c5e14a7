import { Statement } from './Statement.js';

function toParameter(column, value) {
  const isJson = column.type === 'json' && !column.encrypted && value !== null;
  return isJson ? JSON.stringify(value) : value;
}

function buildWithResult(statement, writeText, fields) {
  const text =
    fields.length === 0
      ? writeText
      : `WITH t AS (${writeText} RETURNING *) ${statement.compileProjection(fields, 't')}`;
  return { text, values: statement.values };
}

/** Many rows are bound as one array per column, so their count is unlimited. */
function compileNewRows(statement, rows) {
  const parameters = Object.entries(statement.table.columns).map(
    ([field, column]) => {
      const values = rows.map(row => toParameter(column, row[field]));
      return rows.length === 1
        ? statement.bind(values[0])
        : statement.bindArray(field, values);
    },
  );
  return rows.length === 1
    ? `VALUES (${parameters.join(', ')})`
    : `SELECT * FROM unnest(${parameters.join(', ')})`;
}

export function buildInsert(table, rows, fields) {
  const statement = new Statement(table);
  const columns = Object.keys(table.columns).map(field =>
    statement.quoteColumn(field),
  );
  const text = `INSERT INTO "${table.sqlName}" (${columns.join(', ')}) ${compileNewRows(statement, rows)}`;
  return buildWithResult(statement, text, fields);
}

export function buildUpdate(table, { branches, changes, fields }) {
  const statement = new Statement(table);
  const assignments = Object.entries(changes).map(([field, value]) => {
    const parameter = statement.bind(toParameter(table.columns[field], value));
    return `${statement.quoteColumn(field)} = ${parameter}`;
  });
  const text = `UPDATE "${table.sqlName}" t SET ${assignments.join(', ')} WHERE ${statement.compileBranches(branches)}`;
  return buildWithResult(statement, text, fields);
}

export function buildUpdateMany(table, { branches, rows, fields }) {
  const statement = new Statement(table);
  const arrays = ['id', ...fields].map(field =>
    statement.bindArray(
      field,
      rows.map(row => toParameter(table.columns[field], row[field])),
    ),
  );
  const columns = fields.map(field => statement.quoteColumn(field));
  const assignments = columns.map(column => `${column} = source.${column}`);
  const text = `UPDATE "${table.sqlName}" t SET ${assignments.join(', ')} FROM unnest(${arrays.join(', ')}) source(id, ${columns.join(', ')}) WHERE t.id = ANY(${arrays[0]}) AND t.id = source.id AND (${statement.compileBranches(branches)})`;
  return { text, values: statement.values };
}

export function buildDelete(table, branches) {
  const statement = new Statement(table);
  const text = `DELETE FROM "${table.sqlName}" t WHERE ${statement.compileBranches(branches)}`;
  return { text, values: statement.values };
}
