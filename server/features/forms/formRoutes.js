import pick from 'lodash/pick.js';
import { fillPermissions } from '../../../rules/forms.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  formPatchSchema,
  formQuerySchema,
  newFormSchema,
} from '../../../rules/schemas/forms.js';
import { createSearchFilter } from '../../store/filters.js';
import { createClientNameFilter } from '../clients/queries.js';
import {
  createActionRoute,
  createExportRoute,
  createVoidRoute,
} from '../review/routes.js';
import { deleteDraft } from '../review/transitions.js';
import { completeForm, formType, insertForm, updateForm } from './forms.js';
import { exportForm } from './pdf.js';

const listFields = [
  'name',
  'templateId',
  'clientId',
  'clientName',
  'authorId',
  'authorName',
  'status',
  'aiGenerated',
  'submittedAt',
  'voidedAt',
];

async function listForms({ store, query, translate, emitEvent }) {
  const { q, voided } = query;
  const where = {
    ...pick(query, 'clientId', 'templateId', 'status'),
    ...(voided !== undefined && { voidedAt: voided ? { ne: null } : null }),
    ...(q && {
      or: [createSearchFilter(q), await createClientNameFilter(store, q)],
    }),
  };
  await emitEvent('form.filtering', { query, where });
  const page = await store.forms.list({
    ...query,
    where,
    fields: [...listFields, 'translations'],
    direction: 'desc',
  });
  const items = page.items.map(({ translations, ...form }) => {
    const translation = translations[translate.lng];
    return {
      ...form,
      name: translation?.accepted ? translation.name : form.name,
    };
  });
  await emitEvent('form.listing', { forms: items });
  return { ...page, items };
}

const applyRequestedStatus = (context, form) =>
  context.body.status === 'completed' ? completeForm(context, form) : form;

export const formRoutes = [
  {
    method: 'GET',
    url: '/forms',
    summary: 'List filled forms, newest first, without their values',
    permission: ANY_STAFF,
    query: formQuerySchema,
    handler: listForms,
  },
  {
    method: 'POST',
    url: '/forms',
    summary: "Start a form from a template and the client's record",
    permission: fillPermissions,
    table: 'forms',
    status: 201,
    body: newFormSchema,
    audit: 'form.create',
    handler: async context =>
      applyRequestedStatus(context, await insertForm(context, context.body)),
    present: formType.present,
  },
  {
    method: 'GET',
    url: '/forms/:id',
    summary: 'Read a form with its wording',
    permission: ANY_STAFF,
    table: 'forms',
    present: formType.present,
  },
  {
    method: 'PATCH',
    url: '/forms/:id',
    summary: 'Change the touched values of a draft',
    permission: fillPermissions,
    table: 'forms',
    body: formPatchSchema,
    audit: 'form.update',
    handler: async context =>
      applyRequestedStatus(
        context,
        await updateForm(context, context.record, context.body),
      ),
    present: formType.present,
  },
  {
    method: 'DELETE',
    url: '/forms/:id',
    summary: 'Delete a draft, with its draft workflows',
    permission: ANY_STAFF,
    table: 'forms',
    audit: 'form.delete',
    handler: context => deleteDraft(context, formType, context.record),
  },
  createActionRoute(formType, 'complete', {
    summary: 'Complete a draft, which makes it read-only',
    permission: fillPermissions,
    handler: context => completeForm(context, context.record),
  }),
  createVoidRoute(formType),
  createExportRoute(formType, exportForm),
];
