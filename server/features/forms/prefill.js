import pickBy from 'lodash/pickBy.js';
import { describeAddress } from '../../../rules/describeAddress.js';

function readSources(client) {
  const guardian = client.contacts.find(contact => contact.guardian);
  const emergencyContact = client.contacts.find(contact => contact.emergency);
  return {
    displayName: client.displayName,
    dob: client.dob,
    medicaidId: client.medicaidId,
    address: client.addresses[0] && describeAddress(client.addresses[0]),
    programCodes: client.programCodes.join(', '),
    allergies: client.allergies.join(', '),
    communication: client.communication,
    guardianName: guardian?.name,
    guardianPhone: guardian?.phone,
    emergencyName: emergencyContact?.name,
    emergencyPhone: emergencyContact?.phone,
  };
}

/** Returns the values that `client` has for the `fields` with a `prefill`. */
export function getPrefilledValues(fields, client) {
  const sources = readSources(client);
  return pickBy(
    Object.fromEntries(
      fields.map(({ key, prefill }) => [key, sources[prefill]]),
    ),
  );
}
