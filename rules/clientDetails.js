import { areValidDiagnoses } from './billing/claimData.js';
import { hasCoordinates } from './location.js';
import { listNameKeys } from './names.js';
import { toSearchText } from './searchText.js';

const isPostalAddress = ({ line1, city, state, zip }) =>
  [line1, city, state, zip].every(Boolean);

// What an EVV transfer or a claim needs to know of a client.
const requiredDetails = {
  legalName: client => Boolean(client.firstName && client.lastName),
  dob: client => Boolean(client.dob),
  medicaidId: client => Boolean(client.medicaidId),
  address: ({ addresses = [] }) => isPostalAddress(addresses[0] ?? {}),
  coordinates: ({ addresses = [] }) => addresses.some(hasCoordinates),
  diagnosisCodes: ({ diagnosisCodes = [] }) =>
    areValidDiagnoses(diagnosisCodes),
};

export const listMissingDetails = client =>
  Object.keys(requiredDetails).filter(name => !requiredDetails[name](client));

export const toIdKey = identifier =>
  toSearchText(identifier).replace(/[ -]/g, '');

const areEqual = (first, second) => Boolean(first) && first === second;

export function isLikelyDuplicate(first, second) {
  if (areEqual(toIdKey(first.medicaidId), toIdKey(second.medicaidId))) {
    return true;
  }
  if (first.dob && second.dob) {
    const [firstWords, secondWords] = [first, second].map(client =>
      listNameKeys(client).flatMap(key => key.split(' ')),
    );
    return (
      first.dob === second.dob &&
      firstWords.some(word => secondWords.includes(word))
    );
  }
  return listNameKeys(first).some(key => listNameKeys(second).includes(key));
}

export const isDischargedBefore = ({ dischargedOn }, date) =>
  dischargedOn !== null && dischargedOn < date;
