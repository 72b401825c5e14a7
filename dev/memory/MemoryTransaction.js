import cloneDeep from 'lodash/cloneDeep.js';
import groupBy from 'lodash/groupBy.js';
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { createUniqueViolation } from '../../server/store/uniqueViolation.js';
import { createRowComparator, matchesBranches } from './matching.js';

/** The store's operations over rows in memory, with an undo log. */
export class MemoryTransaction {
  commitCallbacks = [];
  finalWrites = [];
  undoSteps = [];

  /** `partitions` maps a table and organization to a Map of rows by id. */
  constructor(partitions, orgId) {
    this.partitions = partitions;
    this.orgId = orgId;
  }

  rollBack() {
    this.undoSteps.reverse().forEach(undo => undo());
  }

  async enterOrganization(orgId) {
    this.orgId = orgId;
  }

  /** Transactions already run one at a time. */
  async acquireLock() {}

  async select(table, { branches, fields, sort, direction, after, limit }) {
    let rows = this.#findRows(table, branches);
    if (sort) {
      const compareRows = createRowComparator(sort, direction);
      const lastRow = after && { id: after.id, [sort]: after.value };
      rows = rows
        .filter(row => !lastRow || compareRows(row, lastRow) > 0)
        .sort(compareRows);
    }
    return rows.slice(0, limit).map(row => this.#project(table, row, fields));
  }

  async aggregate(table, { branches, groupBy: groupFields, sum }) {
    const groups = groupBy(this.#findRows(table, branches), row =>
      JSON.stringify(pick(row, groupFields)),
    );
    return Object.values(groups).map(rows => ({
      ...pick(rows[0], groupFields),
      ...Object.fromEntries(sum.map(field => [field, sumBy(rows, field) ?? 0])),
      count: rows.length,
    }));
  }

  async insert(table, rows, fields) {
    return rows.map(row => {
      if (this.#getRows(table).has(row.id)) {
        throw createUniqueViolation(table);
      }
      return this.#saveRow(table, row, fields);
    });
  }

  async update(table, { branches, changes, fields }) {
    return this.#findRows(table, branches).map(row =>
      this.#saveRow(table, { ...row, ...changes }, fields),
    );
  }

  async updateMany(table, { branches, rows }) {
    for (const changes of rows) {
      const row = this.#getRows(table).get(changes.id);
      if (row && matchesBranches(row, branches)) {
        this.#saveRow(table, { ...row, ...changes }, []);
      }
    }
  }

  async remove(table, branches) {
    const rows = this.#getRows(table);
    const matches = this.#findRows(table, branches);
    for (const row of matches) {
      rows.delete(row.id);
      this.undoSteps.push(() => rows.set(row.id, row));
    }
    return matches.length;
  }

  #getRows({ name, global }) {
    const key = global ? name : `${name}:${this.orgId}`;
    if (!this.partitions.has(key)) {
      this.partitions.set(key, new Map());
    }
    return this.partitions.get(key);
  }

  #findRows(table, branches) {
    const rows = [...this.#getRows(table).values()];
    return rows.filter(row => matchesBranches(row, branches));
  }

  #checkUniqueKeys(table, row) {
    for (const { name, fields, where = {} } of table.uniqueKeys) {
      const isDuplicate = other =>
        other.id !== row.id &&
        fields.every(
          field => row[field] !== null && other[field] === row[field],
        ) &&
        isMatch(other, where);
      if (
        isMatch(row, where) &&
        [...this.#getRows(table).values()].some(isDuplicate)
      ) {
        throw createUniqueViolation(table, name);
      }
    }
  }

  #saveRow(table, row, fields) {
    this.#checkUniqueKeys(table, row);
    const rows = this.#getRows(table);
    const previous = rows.get(row.id);
    rows.set(row.id, row);
    this.undoSteps.push(() =>
      previous ? rows.set(row.id, previous) : rows.delete(row.id),
    );
    return this.#project(table, row, fields);
  }

  #project(table, row, fields) {
    const record = {};
    for (const field of fields) {
      const join = table.joins[field];
      if (!join && !table.columns[field]) {
        throw new Error(`Table ${table.name} has no column ${field}`);
      }
      const value = join
        ? this.#getRows({ name: join.table }).get(row[join.foreignKey])?.[
            join.field
          ]
        : row[field];
      record[field] = cloneDeep(value) ?? null;
    }
    return record;
  }
}
