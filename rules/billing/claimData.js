// What an 837P needs of a client, in the form that X12 takes.
import { toSearchText } from '../searchText.js';

const ICD_10_CODE = /^[A-Z]\d[A-Z0-9]{1,5}$/;
// X12's basic character set, less the delimiters `*` and `:`.
const UNSUPPORTED_CHARACTERS = /[^A-Z0-9!"&'()+,\-./;?=]+/g;

/** Folds accents and case, and replaces delimiters and the like with a space. */
export const toClaimText = (text, maxLength) =>
  toSearchText(text)
    .toUpperCase()
    .replace(UNSUPPORTED_CHARACTERS, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();

const toClaimCode = text => text.toUpperCase().replace(/[^A-Z0-9]/g, '');

export const areValidDiagnoses = codes =>
  codes.length > 0 && codes.every(code => ICD_10_CODE.test(toClaimCode(code)));

/** The claim carries the client's first address. */
export function toSubscriber(client) {
  const [{ line1 = '', city = '', state = '', zip = '' } = {}] =
    client.addresses;
  return {
    lastName: toClaimText(client.lastName, 60),
    firstName: toClaimText(client.firstName, 35),
    memberId: toClaimCode(client.medicaidId),
    dob: client.dob,
    sex: { female: 'F', male: 'M' }[client.sex] ?? 'U',
    street: toClaimText(line1, 55),
    city: toClaimText(city, 30),
    state: toClaimCode(state),
    zip: toClaimCode(zip),
    diagnosisCodes: [...new Set(client.diagnosisCodes.map(toClaimCode))],
  };
}

/** Names the parts of a `toSubscriber` result that a payer would refuse. */
export function findMissingClientFields(subscriber) {
  const validity = {
    name: subscriber.firstName && subscriber.lastName,
    dob: subscriber.dob,
    medicaidId: /^\w{2,80}$/.test(subscriber.memberId),
    address:
      subscriber.street &&
      subscriber.city.length >= 2 &&
      /^[A-Z]{2}$/.test(subscriber.state) &&
      /^\d{5}(\d{4})?$/.test(subscriber.zip),
    diagnosis: areValidDiagnoses(subscriber.diagnosisCodes),
  };
  return Object.keys(validity).filter(field => !validity[field]);
}
