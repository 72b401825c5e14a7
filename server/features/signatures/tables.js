import { hasPermission } from '../../../rules/permissions.js';
import {
  defineTable,
  encrypted,
  hidden,
  joined,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { createCaseloadFilter } from '../../store/scopes.js';
import { draftColumns } from '../forms/tables.js';

/** Those who manage a client's forms read its workflows. A draft is its author's alone. */
const getWorkflowScope = actor =>
  hasPermission(actor, 'form-manage')
    ? [
        {
          ...createCaseloadFilter(actor),
          or: [{ status: { ne: 'draft' } }, { authorId: actor.id }],
        },
      ]
    : [];

/** `submittedAt` is when the workflow was sent. */
export const workflowsTable = defineTable({
  name: 'workflows',
  columns: {
    formInstanceId: required('uuid'),
    clientId: required('uuid'),
    name: encrypted(required('text')),
    inOrder: optional('boolean', false),
    expiresOn: optional('date'),
    /** The earlier consent that this one replaces once it is completed. */
    renewsId: optional('uuid'),
    renewedAt: optional('timestamp'),
    /** The form's wording, `values` and `clientName` at the time of sending. */
    frozenForm: hidden(encrypted(optional('json'))),
    completedAt: optional('timestamp'),
    documentId: optional('uuid'),
    contentHash: optional('text'),
    ...draftColumns,
  },
  joins: {
    clientName: joinedClientName,
    authorName: joinStaffName('authorId'),
  },
  scope: getWorkflowScope,
});

/** Lock the workflow before changing its signers. The scope is a member's own requests. */
export const signersTable = defineTable({
  name: 'signers',
  columns: {
    workflowId: required('uuid'),
    position: required('integer'),
    userId: optional('uuid'),
    name: encrypted(required('text')),
    email: encrypted(required('text')),
    language: required('text'),
    inPerson: required('boolean'),
    answersFields: required('boolean'),
    status: optional('text', 'waiting'),
    /** The latest mail to this signer. */
    mailId: optional('uuid'),
    /** The staff member who last handed this signer a device. */
    hostId: optional('uuid'),
    sentAt: optional('timestamp'),
    openedAt: optional('timestamp'),
    signedAt: optional('timestamp'),
    declinedAt: optional('timestamp'),
    declineReason: encrypted(optional('text')),
    /** A copy of the workflow's, for filters. */
    voidedAt: optional('timestamp'),
    method: optional('text'),
    ipAddress: encrypted(optional('text')),
    /** Null for a typed signature. */
    imagePath: optional('text'),
    /** The wording that this signer saw, with their answers. */
    signedContent: hidden(encrypted(optional('json'))),
  },
  joins: {
    hostName: joinStaffName('hostId'),
    userActive: joined('userId', 'staff', 'active'),
    mailStatus: joined('mailId', 'mails', 'status'),
  },
  uniqueKeys: [
    { name: 'signers_position', fields: ['workflowId', 'position'] },
  ],
  scope: actor => [
    { userId: actor.id, status: { ne: 'waiting' }, voidedAt: null },
  ],
});
