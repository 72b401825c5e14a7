import { createMutationHook } from './createHooks';
import { createListHook, createRecordHook } from './createRestHooks';

export const useTemplatePages = createListHook(
  'formTemplates',
  '/form-templates',
);
export const useTemplateQuery = createRecordHook(
  'formTemplate',
  '/form-templates',
);

export const useFormPages = createListHook('forms', '/forms');
export const useFormQuery = createRecordHook('form', '/forms');

export const useWorkflowPages = createListHook('workflows', '/workflows');
export const useWorkflowQuery = createRecordHook('workflow', '/workflows');

export const useSignatureRequestPages = createListHook(
  'signatureRequests',
  '/signature-requests',
);

export const useStartSigning = createMutationHook(
  'startSigning',
  id => ({ method: 'POST', url: `/signature-requests/${id}/start` }),
  { isReadOnly: true },
);
