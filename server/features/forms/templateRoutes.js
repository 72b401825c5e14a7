import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  newTemplateSchema,
  templatePatchSchema,
  templateQuerySchema,
} from '../../../rules/schemas/forms.js';
import { createSearchFilter } from '../../store/filters.js';
import {
  createTemplate,
  deleteTemplate,
  presentTemplate,
  updateTemplate,
} from './templates.js';

async function listTemplates(context) {
  const { store, query, translate } = context;
  const page = await store.formTemplates.list({
    ...query,
    where: { ...pick(query, 'active'), ...createSearchFilter(query.q) },
    sort: translate.lng === 'es' ? 'spanishSortText' : 'englishSortText',
  });
  return {
    ...page,
    items: page.items.map(item => presentTemplate(context, item)),
  };
}

export const templateRoutes = [
  {
    method: 'GET',
    url: '/form-templates',
    summary: 'List templates, and search their names in every language',
    permission: ANY_STAFF,
    query: templateQuerySchema,
    handler: listTemplates,
  },
  {
    method: 'POST',
    url: '/form-templates',
    summary: 'Create a template',
    permission: 'template-manage',
    table: 'formTemplates',
    status: 201,
    body: newTemplateSchema,
    audit: 'formTemplate.create',
    handler: createTemplate,
    present: presentTemplate,
  },
  {
    method: 'GET',
    url: '/form-templates/:id',
    summary: 'Read a template',
    permission: ANY_STAFF,
    table: 'formTemplates',
    present: presentTemplate,
  },
  {
    method: 'PATCH',
    url: '/form-templates/:id',
    summary: 'Change, translate or retire a template',
    permission: 'template-manage',
    table: 'formTemplates',
    body: templatePatchSchema,
    audit: 'formTemplate.update',
    handler: updateTemplate,
    present: presentTemplate,
  },
  {
    method: 'DELETE',
    url: '/form-templates/:id',
    summary: 'Delete a template from which no form was filled',
    permission: 'template-manage',
    table: 'formTemplates',
    audit: 'formTemplate.delete',
    handler: deleteTemplate,
  },
];
