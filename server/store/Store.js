import { Repository } from './Repository.js';

/** Returns a class whose instances have a `Repository` under each table name. */
export function createStoreClass(tables) {
  class Store {
    /** `access` is `{ transaction, cipher, now, actor? }`. */
    constructor(access) {
      this.access = access;
    }

    get orgId() {
      return this.access.transaction.orgId;
    }

    /** Returns a store that sees only what the tables' scopes give `actor`. */
    scopeTo(actor) {
      const { transaction, cipher, now } = this.access;
      return new Store({ transaction, cipher, now, actor });
    }

    /** Moves the transaction to `orgId`, for an account with several. */
    enterOrganization(orgId) {
      return this.access.transaction.enterOrganization(orgId);
    }

    /** Serializes the organization's transactions that lock the same `key`. */
    acquireLock(key) {
      return this.access.transaction.acquireLock(`${this.orgId}:${key}`);
    }
  }

  for (const table of tables) {
    Object.defineProperty(Store.prototype, table.name, {
      get() {
        return new Repository(table, this.access);
      },
    });
  }
  return Store;
}
