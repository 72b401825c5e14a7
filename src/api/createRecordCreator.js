// The server answers a repeated create with the record as first stored. So if a
// reply is lost and the user edits before retrying, the edits need an update.
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';

const isRefusal = error => error.status >= 400 && error.status < 500;

/**
 * Returns `createRecord(values, { create, update })`. However often it is
 * retried, it leaves one record, which has `id` and the latest `values`.
 */
export function createRecordCreator(id) {
  // The values of each attempt that the server may have stored.
  const attempts = [];

  const pickLaterEdits = (values, record) =>
    pickBy(
      values,
      (value, field) =>
        !isEqual(value, record[field]) &&
        attempts.some(attempt => !isEqual(value, attempt[field])),
    );

  /** An update ignores the fields that only a create can set. */
  const hasEarlierValue = (values, record) =>
    Object.keys(pickLaterEdits(values, record)).some(
      field =>
        field in record &&
        attempts.some(attempt => isEqual(attempt[field], record[field])),
    );

  return async function createRecord(values, { create, update }) {
    attempts.push(values);
    const record = await create({ ...values, id }).catch(error => {
      if (isRefusal(error)) {
        attempts.pop();
      }
      throw error;
    });
    const changes = pickLaterEdits(values, record);
    if (isEmpty(changes)) {
      return record;
    }
    const updatedRecord = await update(changes);
    if (hasEarlierValue(values, updatedRecord)) {
      throw Object.assign(new Error('The update left a field unchanged'), {
        code: 'alreadyCreated',
      });
    }
    return updatedRecord;
  };
}
