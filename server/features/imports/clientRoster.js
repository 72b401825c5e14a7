import { listNameKeys } from '../../../rules/names.js';
import { newClientSchema } from '../../../rules/schemas/clients.js';
import { dateSchema } from '../../../rules/schemas/common.js';
import { findAllInPages } from '../../store/readPages.js';
import { deriveClientFields } from '../clients/queries.js';
import { ClientIndex } from './ClientIndex.js';
import { Directory } from './Directory.js';
import { mergeClient } from './mergeClient.js';
import { RowError, validateRecord } from './RowError.js';

const importedClientSchema = newClientSchema.extend({
  dischargedOn: dateSchema.nullish(),
});

const linkRoles = {
  primaryStaff: 'primary',
  caseManagers: 'primary',
  supportStaff: 'support',
};

function toField(path) {
  const [name, , addressField] = path.split('.');
  return { addresses: addressField, contacts: 'guardianName' }[name] ?? name;
}

/** A mistyped Medicaid ID must not turn one client into another. */
const isSamePerson = (client, identity) =>
  (Boolean(client.dob) && client.dob === identity.dob) ||
  listNameKeys(client).some(key => listNameKeys(identity).includes(key));

/** The same name and birth date under another Medicaid ID is likely a typo. */
function refuseLikelyDuplicate(storedClients, identity) {
  const [sameNameClient] = storedClients.findMatches({
    ...identity,
    medicaidId: '',
  });
  if (identity.dob && sameNameClient?.dob === identity.dob) {
    throw new RowError('medicaidId', 'otherMedicaidId', {
      name: sameNameClient.displayName,
    });
  }
}

function findStoredClient(storedClients, identity) {
  const [client, otherClient] = storedClients.findMatches(identity);
  if (otherClient) {
    throw new RowError('displayName', 'severalClients', {
      value: identity.displayName,
    });
  }
  if (!client) {
    refuseLikelyDuplicate(storedClients, identity);
  } else if (!isSamePerson(client, identity)) {
    throw new RowError('medicaidId', 'medicaidIdTaken', {
      name: client.displayName,
    });
  }
  return client;
}

async function createPlanner({ store, translate }) {
  const storedClients = new ClientIndex();
  const earlierRows = new ClientIndex();
  for (const client of await findAllInPages(store.clients, {
    sort: 'searchText',
  })) {
    storedClients.add(client);
  }
  const members = await store.staff.findAll({
    where: { active: true, role: { ne: 'signer' } },
    fields: ['displayName', 'firstName', 'lastName', 'email'],
  });
  const staff = new Directory(members, 'email', 'unknownStaff');

  return {
    findStored(identity, rowNumber) {
      const [earlierRow] = earlierRows.findMatches(identity);
      if (earlierRow) {
        throw new RowError('displayName', 'repeatedPerson', {
          row: earlierRow.rowNumber,
        });
      }
      earlierRows.add({ ...identity, rowNumber });
      return findStoredClient(storedClients, identity);
    },
    buildRecord: (base, values) =>
      validateRecord(
        importedClientSchema,
        mergeClient(base, values),
        translate,
        toField,
      ),
    buildLinks: (client, values) =>
      Object.entries(linkRoles).flatMap(([field, role]) =>
        staff
          .resolveIds(values, field)
          .map(staffId => ({ staffId, clientId: client.id, role })),
      ),
  };
}

export const clientRoster = {
  kind: 'clients',
  auditActions: { create: 'client.create', update: 'client.update' },
  toRow: client => ({ ...client, ...deriveClientFields(client) }),
  derivedFields: ['searchText', 'incomplete'],
  createPlanner,
};
