import * as z from 'zod';
import { newStaffSchema } from '../../../rules/schemas/staff.js';
import { findAllInPages } from '../../store/readPages.js';
import { sendFirstInvitations } from '../staff/invitations.js';
import { toStaffRow } from '../staff/members.js';
import { Directory } from './Directory.js';
import { RowError, validateRecord } from './RowError.js';

const importedMemberSchema = newStaffSchema.extend({ active: z.boolean() });

/** Someone's access changes only on their own page, with its checks. */
function refuseAccessChange(member, values) {
  for (const field of ['role', 'active']) {
    if (field in member && field in values && member[field] !== values[field]) {
      throw new RowError(field, 'accessChange', { name: member.displayName });
    }
  }
}

async function createPlanner({ store, organization, translate }) {
  const members = await findAllInPages(store.staff, { sort: 'searchText' });
  const membersByEmail = new Map(members.map(member => [member.email, member]));
  const rowNumbersByEmail = new Map();
  const clients = new Directory(
    await findAllInPages(store.clients, {
      fields: ['displayName', 'firstName', 'lastName', 'medicaidId'],
      sort: 'searchText',
    }),
    'medicaidId',
    'unknownClient',
  );
  const defaults = {
    role: 'dsp',
    active: true,
    language: organization.defaultLanguage,
  };

  return {
    findStored({ email }, rowNumber) {
      if (!email) {
        throw new RowError('email', 'missingEmail');
      }
      if (rowNumbersByEmail.has(email)) {
        throw new RowError('email', 'repeatedPerson', {
          row: rowNumbersByEmail.get(email),
        });
      }
      rowNumbersByEmail.set(email, rowNumber);
      return membersByEmail.get(email);
    },
    buildRecord(base, values) {
      refuseAccessChange(base, values);
      return validateRecord(
        importedMemberSchema,
        { ...defaults, ...base, ...values },
        translate,
      );
    },
    buildLinks(member, values) {
      if (values.clients && (member.role === 'signer' || !member.active)) {
        throw new RowError('clients', 'noCaseload');
      }
      return clients
        .resolveIds(values, 'clients')
        .map(clientId => ({ staffId: member.id, clientId }));
    },
  };
}

async function inviteIfAsked(context, { creates }) {
  if (context.query.invite) {
    const staffIds = creates
      .filter(({ record }) => record.active)
      .map(({ record }) => record.id);
    await sendFirstInvitations(context, staffIds);
  }
}

export const staffRoster = {
  kind: 'staff',
  auditActions: { create: 'import.addStaff', update: 'staff.update' },
  toRow: toStaffRow,
  derivedFields: ['searchText'],
  createPlanner,
  afterSave: inviteIfAsked,
};
