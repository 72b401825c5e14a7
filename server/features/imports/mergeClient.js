// A row adds to a client's record. An empty cell never erases anything.
import isEmpty from 'lodash/isEmpty.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { toNameKey } from '../../../rules/names.js';
import { toSearchText } from '../../../rules/searchText.js';
import { ITEM_SEPARATOR, PHRASE_SEPARATOR } from './parsing/separators.js';
import { RowError } from './RowError.js';

const plainFields = [
  'displayName',
  'firstName',
  'lastName',
  'dob',
  'sex',
  'medicaidId',
  'language',
  'communication',
  'dischargedOn',
];
const listFields = ['programCodes', 'diagnosisCodes', 'allergies', 'alerts'];
export const addressFields = [
  'line1',
  'line2',
  'city',
  'state',
  'zip',
  'lat',
  'lng',
];

const toKey = text => toSearchText(text);

function mergeList(storedItems = [], items = []) {
  const storedKeys = new Set(
    storedItems
      .flatMap(item => [
        ...item.split(ITEM_SEPARATOR),
        ...item.split(PHRASE_SEPARATOR),
      ])
      .map(toKey),
  );
  const newItems = uniqBy(items, toKey).filter(
    item => !storedKeys.has(toKey(item)),
  );
  return [...storedItems, ...newItems];
}

/** A new street replaces the first address, whose coordinates no longer apply. */
function mergeAddress(addresses = [], address) {
  if (isEmpty(address)) {
    return addresses;
  }
  if (address.lat === 0 && address.lng === 0) {
    throw new RowError('lat', 'coordinate', { value: '0, 0' });
  }
  const index = addresses.findIndex(
    ({ line1 }) =>
      !line1 || !address.line1 || toKey(line1) === toKey(address.line1),
  );
  return index < 0
    ? [address, ...addresses.slice(1)]
    : addresses.with(index, { ...addresses[index], ...address });
}

/** `kind` is `guardian` or `emergency`: a contact's flag, and its fields' prefix. */
function mergeContact(contacts = [], values, kind) {
  const contact = pickBy({
    name: values[`${kind}Name`],
    phone: values[`${kind}Phone`],
    email: values[`${kind}Email`],
  });
  if (isEmpty(contact)) {
    return contacts;
  }
  if (!contact.name) {
    throw new RowError(`${kind}Name`, 'contactName');
  }
  contact[kind] = true;
  const index = contacts.findIndex(
    ({ name }) => toNameKey(name) === toNameKey(contact.name),
  );
  return index < 0
    ? [...contacts, contact]
    : contacts.with(index, { ...contacts[index], ...contact });
}

/** A death discharges the client, unless they were discharged before it. */
const mergeDeath = (client, { diedOn, dischargedOn = client.dischargedOn }) =>
  diedOn && { dischargedOn: min([dischargedOn, diedOn]) };

export const mergeClient = (client, values) => ({
  ...client,
  ...pick(values, plainFields),
  ...mergeDeath(client, values),
  ...Object.fromEntries(
    listFields.map(field => [field, mergeList(client[field], values[field])]),
  ),
  addresses: mergeAddress(client.addresses, pick(values, addressFields)),
  contacts: mergeContact(
    mergeContact(client.contacts, values, 'guardian'),
    values,
    'emergency',
  ),
});
