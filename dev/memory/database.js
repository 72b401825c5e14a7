import noop from 'lodash/noop.js';
import { MemoryTransaction } from './MemoryTransaction.js';

/** The fake server's database. It runs one transaction at a time. */
export function createMemoryDatabase() {
  const partitions = new Map();
  let lastTransaction = Promise.resolve();

  async function runTransaction(orgId, work) {
    const transaction = new MemoryTransaction(partitions, orgId);
    try {
      const result = await work(transaction);
      await Promise.all(transaction.finalWrites);
      transaction.commitCallbacks.forEach(callback => callback());
      return result;
    } catch (error) {
      transaction.rollBack();
      throw error;
    }
  }

  return {
    transact(orgId, work) {
      const result = lastTransaction.then(() => runTransaction(orgId, work));
      lastTransaction = result.catch(noop);
      return result;
    },
    close: () => lastTransaction,
  };
}
