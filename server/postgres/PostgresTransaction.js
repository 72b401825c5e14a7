import noop from 'lodash/noop.js';
import pg from 'pg';
import { HttpError } from '../http/errors.js';
import { createUniqueViolation } from '../store/uniqueViolation.js';
import { buildAggregate, buildSelect } from './readQueries.js';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  buildUpdateMany,
} from './writeQueries.js';

const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes: connection, deadlock, resources, shutdown.
const TRANSIENT_ERROR_CODE = /^(08|40|53|57)/;

// Bounds the memory of each connection. Further statements run unprepared.
const MAX_PREPARED_STATEMENTS = 1000;
const statementNames = new Map();

function getStatementName(text) {
  let name = statementNames.get(text);
  if (!name && statementNames.size < MAX_PREPARED_STATEMENTS) {
    name = `statement_${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

export const createUnavailableError = cause =>
  new HttpError(503, 'unavailable', { cause });

function translateError(error, table) {
  if (table && error.code === UNIQUE_VIOLATION) {
    return createUniqueViolation(table, error.constraint);
  }
  const isTransient =
    !(error instanceof pg.DatabaseError) ||
    TRANSIENT_ERROR_CODE.test(error.code);
  return isTransient ? createUnavailableError(error) : error;
}

const compileOrganizationSetting = orgId =>
  `SET LOCAL app.org_id = ${pg.escapeLiteral(orgId ?? '')}`;

/**
 * The store's operations on one pooled connection. The connection is pipelined:
 * statements run in order, but each is sent without waiting for the last.
 */
export class PostgresTransaction {
  commitCallbacks = [];
  #client;
  #hasWrites = false;

  constructor(client, orgId) {
    this.#client = client;
    this.orgId = orgId;
  }

  /** Doesn't wait: if BEGIN fails, so does every statement after it. */
  begin() {
    this.#send(`BEGIN; ${compileOrganizationSetting(this.orgId)}`).catch(noop);
  }

  /** Waits for the result only if there is something to lose. */
  async commit() {
    const result = this.#send('COMMIT');
    if (!this.#hasWrites) {
      result.catch(noop);
    } else if ((await result).command !== 'COMMIT') {
      throw new Error('A failed statement aborted the transaction');
    }
    this.commitCallbacks.forEach(callback => callback());
  }

  /** Keeps a late statement from running outside the transaction. */
  detach() {
    this.#client = null;
  }

  /** Runs SQL that isn't the store's, such as the job queue's. */
  executeSql(text, values) {
    this.#hasWrites = true;
    return this.#send({ text, values });
  }

  async enterOrganization(orgId) {
    await this.#send(compileOrganizationSetting(orgId));
    this.orgId = orgId;
  }

  async acquireLock(key) {
    const text = 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))';
    await this.#execute(null, { text, values: [key] });
  }

  async select(table, query) {
    query.statement ??= buildSelect(table, query);
    return (await this.#execute(table, query.statement)).rows;
  }

  async aggregate(table, query) {
    return (await this.#execute(table, buildAggregate(table, query))).rows;
  }

  async insert(table, rows, fields) {
    return (await this.#write(table, buildInsert(table, rows, fields))).rows;
  }

  async update(table, query) {
    return (await this.#write(table, buildUpdate(table, query))).rows;
  }

  async updateMany(table, query) {
    await this.#write(table, buildUpdateMany(table, query));
  }

  async remove(table, branches) {
    return (await this.#write(table, buildDelete(table, branches))).rowCount;
  }

  #write(table, statement) {
    this.#hasWrites = true;
    return this.#execute(table, statement);
  }

  #execute(table, { text, values }) {
    return this.#send({ name: getStatementName(text), text, values }, table);
  }

  async #send(config, table) {
    try {
      return await this.#client.query(config);
    } catch (error) {
      throw translateError(error, table);
    }
  }
}
