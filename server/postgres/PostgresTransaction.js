import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { promisify } from 'node:util';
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
  `app.org_id = ${pg.escapeLiteral(orgId ?? '')}`;

/** Sends the statements of the current tick in one system call. */
function batchWrites(socket) {
  if (!socket.writableCorked) {
    socket.cork();
    process.nextTick(() => socket.uncork());
  }
}

// The promise form of `query` holds its result in a closure that V8 allocates in
// the old generation, so every row would stay in memory until a full collection.
const queryWithCallback = promisify(pg.Client.prototype.query);

/** The organization that each connection's row security is set to. */
const orgIdsByClient = new WeakMap();

/**
 * The store's operations on one pooled connection. The connection is pipelined:
 * statements run in order, but each is sent without waiting for the last.
 *
 * BEGIN is sent with the first write or lock. Under READ COMMITTED, the reads
 * before it see the same rows as they would inside the transaction block.
 */
export class PostgresTransaction {
  commitCallbacks = [];
  /** Promises of the last writes. COMMIT is sent behind them, and waits for them. */
  finalWrites = [];
  #client;
  #isReadOnly;
  #hasBegun = false;

  constructor(client, { orgId, isReadOnly }) {
    this.#client = client;
    this.#isReadOnly = isReadOnly;
    this.orgId = orgId;
  }

  /** Comes first, so that no rollback undoes it. If it fails, discard the connection. */
  async applyRowSecurity() {
    const orgId = this.orgId ?? '';
    if (orgIdsByClient.get(this.#client) !== orgId) {
      orgIdsByClient.set(this.#client, orgId);
      await this.#send(`SET ${compileOrganizationSetting(orgId)}`);
    }
  }

  async commit() {
    // A write that fails before it is sent rejects within this turn of the event loop.
    if (this.finalWrites.length > 0) {
      await Promise.race([Promise.all(this.finalWrites), yieldToEventLoop()]);
    }
    const [result] = await Promise.all([
      this.#end('COMMIT'),
      ...this.finalWrites,
    ]);
    if (result?.command === 'ROLLBACK') {
      throw new Error('A failed statement aborted the transaction');
    }
    this.commitCallbacks.forEach(callback => callback());
  }

  async rollBack() {
    await this.#end('ROLLBACK');
  }

  /** Runs SQL that isn't the store's, such as the job queue's. */
  executeSql(text, values) {
    this.#begin();
    return this.#send({ text, values });
  }

  async enterOrganization(orgId) {
    this.#begin();
    await this.#send(`SET LOCAL ${compileOrganizationSetting(orgId)}`);
    this.orgId = orgId;
  }

  async acquireLock(key) {
    const text = 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))';
    await this.#write(null, { text, values: [key] });
  }

  async select(table, query) {
    if (query.forUpdate) {
      this.#begin();
    }
    return (await this.#execute(table, buildSelect(table, query))).rows;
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

  /** Doesn't wait: if BEGIN fails, the connection stays read-only and refuses the write. */
  #begin() {
    if (this.#isReadOnly) {
      throw new Error(
        "A read-only transaction can't write, lock or enter an organization",
      );
    }
    if (!this.#hasBegun) {
      this.#hasBegun = true;
      this.#send('BEGIN READ WRITE').catch(noop);
    }
  }

  /** Detaches from the connection, so that a late statement can't run in the next transaction. */
  #end(command) {
    const result = this.#hasBegun && this.#client ? this.#send(command) : null;
    this.#client = null;
    return result;
  }

  #write(table, statement) {
    this.#begin();
    return this.#execute(table, statement);
  }

  #execute(table, { text, values }) {
    return this.#send({ name: getStatementName(text), text, values }, table);
  }

  async #send(config, table) {
    try {
      batchWrites(this.#client.connection.stream);
      return await queryWithCallback.call(this.#client, config);
    } catch (error) {
      // Replaces the socket's frames with those of the caller.
      Error.captureStackTrace(error);
      throw translateError(error, table);
    }
  }
}
