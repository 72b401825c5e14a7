import pick from 'lodash/pick.js';
import { v7 as createId } from 'uuid';
import { limits } from '../../rules/limits.js';
import { idSchema } from '../../rules/schemas/common.js';
import { NotFoundError } from '../http/errors.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { toConditions } from './filters.js';
import { decodeRow, encodeRow } from './rowCodec.js';

function requireRecord(record) {
  if (!record) {
    throw new NotFoundError();
  }
  return record;
}

const parseId = id => requireRecord(idSchema.safeParse(id).data);

/**
 * One table, narrowed to the transaction's organization and the actor's scope,
 * with encryption applied. `where` is a filter, as `filters.js` describes.
 */
export class Repository {
  constructor(table, { transaction, cipher, now, actor }) {
    this.now = now;
    this.table = table;
    this.transaction = transaction;
    this.cipher = cipher;
    this.actor = actor;
  }

  /** Throws a 404 if the record is missing or out of scope. */
  async get(id, { fields } = {}) {
    return requireRecord(await this.find({ id: parseId(id) }, { fields }));
  }

  /** Like `get`, and locks the row until the transaction ends. */
  async getForUpdate(id) {
    const where = { id: parseId(id) };
    if (this.table.lockParent) {
      await this.#lockParent(id);
    }
    return requireRecord(await this.find(where, { forUpdate: true }));
  }

  /** Returns the first match or null. `options` are those of `findAll`. */
  async find(where, { fields, sort, direction, forUpdate } = {}) {
    const options = { where, fields, sort, direction, forUpdate, limit: 1 };
    const [record] = await this.findAll(options);
    return record ?? null;
  }

  /** Null sorts as the largest value. Every record includes its `id`. */
  async findAll({
    where,
    fields,
    sort,
    direction = 'asc',
    after,
    limit,
    forUpdate,
  } = {}) {
    const rows = await this.transaction.select(this.table, {
      branches: this.#toBranches(where),
      fields: fields
        ? [...new Set(['id', ...fields])]
        : this.table.defaultFields,
      sort,
      direction,
      after,
      limit,
      forUpdate,
    });
    return rows.map(row => this.#decode(row));
  }

  /** Returns one page, as `{ items, nextCursor }`. */
  async list({
    where,
    fields = this.table.defaultFields,
    sort = 'createdAt',
    direction,
    cursor,
    limit = limits.defaultPageSize,
  } = {}) {
    const records = await this.findAll({
      where,
      fields: [...fields, sort],
      sort,
      direction,
      after: cursor && decodeCursor(cursor, this.table.columns[sort]),
      limit: limit + 1,
    });
    const items = records.slice(0, limit);
    const nextCursor =
      records.length > limit ? encodeCursor(items.at(-1), sort) : null;
    if (this.table.columns[sort].hidden) {
      items.forEach(item => delete item[sort]);
    }
    return { items, nextCursor };
  }

  async count(where) {
    const [totals] = await this.aggregate({ where });
    return totals?.count ?? 0;
  }

  /** Returns a row per group: its `groupBy` fields, `count` and each `sum`. */
  aggregate({ where, groupBy = [], sum = [] }) {
    const branches = this.#toBranches(where);
    return this.transaction.aggregate(this.table, { branches, groupBy, sum });
  }

  /** Doesn't check the scope: read the client or the parent record first. */
  async insert(values) {
    const row = this.#toNewRow(values);
    const fields = this.table.defaultFields;
    const [saved] = await this.transaction.insert(this.table, [row], fields);
    return this.#decode(saved);
  }

  /** Inserts in one statement, and returns the ids in order. */
  async insertMany(valuesList) {
    const rows = valuesList.map(values => this.#toNewRow(values));
    if (rows.length > 0) {
      await this.transaction.insert(this.table, rows, []);
    }
    return rows.map(row => row.id);
  }

  async update(id, changes) {
    const row = encodeRow(this.table, this.cipher, parseId(id), changes);
    if (Object.keys(row).length === 0) {
      return this.get(id);
    }
    const [saved] = await this.transaction.update(this.table, {
      branches: this.#toBranches({ id: parseId(id) }),
      changes: row,
      fields: this.table.defaultFields,
    });
    return this.#decode(requireRecord(saved));
  }

  /** Writes `fields` of each of `records`, by its `id`, in one statement. */
  async updateMany(records, fields) {
    if (records.length === 0) {
      return;
    }
    await this.transaction.updateMany(this.table, {
      branches: this.#toBranches(),
      rows: records.map(record =>
        encodeRow(
          this.table,
          this.cipher,
          record.id,
          pick(record, 'id', fields),
        ),
      ),
      fields,
    });
  }

  /** Updates unencrypted columns of every match, and returns their count. */
  async updateWhere(where, changes) {
    if (this.table.encryptedFields.some(field => changes[field])) {
      throw new Error(`updateWhere can't encrypt for ${this.table.name}`);
    }
    const rows = await this.transaction.update(this.table, {
      branches: this.#toBranches(where),
      changes: encodeRow(this.table, this.cipher, null, changes),
      fields: ['id'],
    });
    return rows.length;
  }

  async remove(id) {
    requireRecord(await this.removeWhere({ id: parseId(id) }));
  }

  /** Returns the count of deleted rows. */
  removeWhere(where) {
    return this.transaction.remove(this.table, this.#toBranches(where));
  }

  async #lockParent(id) {
    const { table, field } = this.table.lockParent;
    const record = await this.get(id, { fields: [field] });
    const parents = new Repository(table, pick(this, 'transaction', 'cipher'));
    await parents.find({ id: record[field] }, { fields: [], forUpdate: true });
  }

  /** Returns a list of conditions for each alternative of the scope. */
  #toBranches(where = {}) {
    const scopeFilters = this.actor ? this.table.scope(this.actor) : [{}];
    const conditions = toConditions(
      this.table,
      this.#getOrganizationValues(),
    ).concat(toConditions(this.table, where));
    return scopeFilters.map(filter =>
      conditions.concat(toConditions(this.table, filter)),
    );
  }

  #getOrganizationValues() {
    return this.table.global ? {} : { orgId: this.transaction.orgId };
  }

  #toNewRow(values) {
    const record = { ...values, ...this.#getOrganizationValues() };
    record.id ??= createId();
    record.createdAt ??= this.now;
    for (const [field, column] of Object.entries(this.table.columns)) {
      record[field] ??= column.defaultValue;
      if (record[field] === undefined) {
        throw new Error(`${this.table.name}.${field} is required`);
      }
    }
    return encodeRow(this.table, this.cipher, record.id, record);
  }

  #decode(row) {
    return decodeRow(this.table, this.cipher, row);
  }
}
