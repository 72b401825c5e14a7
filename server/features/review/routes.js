// Route builders for a `recordType` that also has `path`, `authorPermission`
// and `present`.
import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  idListBodySchema,
  reasonBodySchema,
} from '../../../rules/schemas/common.js';
import { submissionSchema } from '../../../rules/schemas/records.js';
import { createClientNameFilter } from '../clients/queries.js';
import { approveMany } from './approveMany.js';
import { reviewListFields } from './columns.js';
import {
  approveRecord,
  clampToNow,
  deleteDraft,
  patchDraft,
  rejectRecord,
  submitRecord,
  voidRecord,
} from './transitions.js';

/** Builds `POST <path>/:id/<action>`, audited as `<name>.<action>`. */
export const createActionRoute = (recordType, action, route) => ({
  method: 'POST',
  url: `${recordType.path}/:id/${action}`,
  table: recordType.table,
  audit: `${recordType.name}.${action}`,
  present: recordType.present,
  ...route,
});

/** `rejected` selects the drafts that were returned. */
function createStatusFilter(status) {
  switch (status) {
    case undefined:
      return {};
    case 'voided':
      return { voidedAt: { ne: null } };
    case 'rejected':
      return { status: 'draft', submittedAt: { ne: null }, voidedAt: null };
    default:
      return { status, voidedAt: null };
  }
}

/**
 * Builds the list route. `query.staffId` filters on `staffField`, and each of
 * `filterFields` on the column of its name.
 */
export const createListRoute = (
  recordType,
  { querySchema, fields, staffField, filterFields = [] },
) => ({
  method: 'GET',
  url: recordType.path,
  summary: 'List records, without their text',
  permission: ANY_STAFF,
  query: querySchema,
  async handler({ store, query }) {
    const filters = [
      pick(query, 'clientId', filterFields),
      query.staffId ? { [staffField]: query.staffId } : {},
      createStatusFilter(query.status),
      await createClientNameFilter(store, query.q),
    ];
    return store[recordType.table].list({
      ...query,
      where: { and: filters },
      fields: [...reviewListFields, ...fields],
    });
  },
});

/**
 * Builds the create route. `bodySchema` extends `newRecordSchema`, and
 * `insertDraft(context, values)` authorizes and stores the draft.
 */
export const createNewDraftRoute = (recordType, bodySchema, insertDraft) => ({
  method: 'POST',
  url: recordType.path,
  summary: 'Create a draft',
  permission: [recordType.authorPermission, recordType.reviewPermission],
  table: recordType.table,
  status: 201,
  body: bodySchema,
  audit: `${recordType.name}.create`,
  async handler(context) {
    const { submittedAt, createdAt, ...values } = context.body;
    const draft = await insertDraft(context, {
      ...values,
      authorId: context.actor.id,
      createdAt: clampToNow(context, createdAt),
    });
    return submittedAt
      ? submitRecord(context, recordType, draft, submittedAt)
      : draft;
  },
});

/** Builds the routes to read a record, and to edit and delete a draft. */
export const createDraftRoutes = (recordType, patchSchema) => [
  {
    method: 'GET',
    url: `${recordType.path}/:id`,
    summary: 'Read a record',
    permission: ANY_STAFF,
    table: recordType.table,
    present: recordType.present,
  },
  {
    method: 'PATCH',
    url: `${recordType.path}/:id`,
    summary: 'Change the touched fields of a draft',
    permission: [recordType.authorPermission, recordType.reviewPermission],
    table: recordType.table,
    body: patchSchema,
    audit: `${recordType.name}.update`,
    present: recordType.present,
    handler: context =>
      patchDraft(context, recordType, context.record, context.body),
  },
  {
    method: 'DELETE',
    url: `${recordType.path}/:id`,
    summary: 'Delete a draft that was never submitted',
    permission: ANY_STAFF,
    table: recordType.table,
    audit: `${recordType.name}.delete`,
    handler: context => deleteDraft(context, recordType, context.record),
  },
];

export const createSubmitRoute = recordType =>
  createActionRoute(recordType, 'submit', {
    summary: 'Submit for review',
    permission: [recordType.authorPermission, recordType.reviewPermission],
    body: submissionSchema,
    handler: context =>
      submitRecord(
        context,
        recordType,
        context.record,
        context.body.submittedAt,
      ),
  });

export const createRejectRoute = recordType =>
  createActionRoute(recordType, 'reject', {
    summary: 'Return to its author, with a reason',
    permission: recordType.reviewPermission,
    body: reasonBodySchema,
    handler: context =>
      rejectRecord(context, recordType, context.record, context.body.reason),
  });

export const createVoidRoute = recordType =>
  createActionRoute(recordType, 'void', {
    summary: 'Void a submitted record, with a reason',
    permission: ANY_STAFF,
    body: reasonBodySchema,
    handler: context =>
      voidRecord(context, recordType, context.record, context.body.reason),
  });

/** `exportRecord(context)` returns the PDF's `FileResponse`. */
export const createExportRoute = (recordType, exportRecord) => ({
  method: 'GET',
  url: `${recordType.path}/:id/pdf`,
  summary: 'Export as a PDF',
  permission: [recordType.authorPermission, recordType.reviewPermission],
  table: recordType.table,
  audit: `${recordType.name}.export`,
  handler: exportRecord,
});

export const createApproveRoutes = recordType => [
  createActionRoute(recordType, 'approve', {
    summary: 'Approve',
    permission: recordType.reviewPermission,
    handler: context => approveRecord(context, recordType, context.record),
  }),
  {
    method: 'POST',
    url: `${recordType.path}/approve-many`,
    summary: 'Approve several records, and report those that were skipped',
    permission: recordType.reviewPermission,
    body: idListBodySchema,
    transaction: false,
    audit: false,
    handler: context => approveMany(context, recordType),
  },
];
