// The server answers a repeated create with the record as first stored. So if a
// reply is lost and the user edits before retrying, the edits need an update.
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { v7 as createId } from 'uuid';

const isClientError = error => error.status >= 400 && error.status < 500;

const createError = (code, message) =>
  Object.assign(new Error(message), { code });

const pickLaterEdits = (attempts, values, record) =>
  pickBy(
    values,
    (value, field) =>
      !isEqual(value, record[field]) &&
      attempts.some(attempt => !isEqual(value, attempt[field])),
  );

/** Tells whether `record` has a value of `attempts` where `values` has another. */
const hasEarlierValue = (attempts, values, record) =>
  Object.keys(pickLaterEdits(attempts, values, record)).some(
    field =>
      field in record &&
      attempts.some(attempt => isEqual(attempt[field], record[field])),
  );

/**
 * Returns the `id` of one form's new record under `path`, and
 * `createRecord(values, { create, update })`. However often that is retried, it
 * leaves one record, with the latest `values`.
 *
 * A create with no reply is kept in `localValues`, and the next form for `path`
 * retries it under the same id. That form may be meant for another record, so it
 * never overwrites the stored one: it throws `createdEarlier`, and needs a new creator.
 */
export function createRecordCreator(localValues, path) {
  const storageKey = `pendingCreate:${path}`;
  const pendingCreate = localValues.get(storageKey);
  const { id = createId(), attempts: inheritedAttempts = [] } =
    pendingCreate ?? {};
  // The values of each of this form's attempts that the server may have stored.
  const ownAttempts = [];
  const listAttempts = () => [...inheritedAttempts, ...ownAttempts];

  const saveAttempts = () =>
    isEmpty(listAttempts())
      ? localValues.remove(storageKey)
      : localValues.set(storageKey, { id, attempts: listAttempts() });

  async function sendCreate(values, create) {
    ownAttempts.push(values);
    await saveAttempts();
    try {
      return await create({ ...values, id });
    } catch (error) {
      if (isClientError(error)) {
        ownAttempts.pop();
        await saveAttempts();
      }
      throw error;
    }
  }

  async function applyLaterEdits(values, record, update) {
    const changes = pickLaterEdits(listAttempts(), values, record);
    const updatedRecord = isEmpty(changes) ? record : await update(changes);
    // An update ignores the fields that only a create can set.
    if (hasEarlierValue(listAttempts(), values, updatedRecord)) {
      throw createError('alreadyCreated', 'The update left a field unchanged');
    }
    return updatedRecord;
  }

  async function createRecord(values, { create, update }) {
    const isIdTaken =
      pendingCreate &&
      isEmpty(ownAttempts) &&
      !isEqual(localValues.get(storageKey), pendingCreate);
    if (isIdTaken) {
      throw createError('createdEarlier', `Another form has retried ${id}`);
    }
    const record = await sendCreate(values, create);
    if (hasEarlierValue(inheritedAttempts, values, record)) {
      await localValues.remove(storageKey);
      throw createError('createdEarlier', `${id} is stored with other values`);
    }
    const savedRecord = await applyLaterEdits(values, record, update);
    await localValues.remove(storageKey);
    return savedRecord;
  }

  return { id, createRecord };
}
