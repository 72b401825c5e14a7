import { reasonBodySchema } from '../../../rules/schemas/common.js';
import {
  newWorkflowSchema,
  resendSchema,
  signerChoiceSchema,
  workflowPatchSchema,
  workflowQuerySchema,
} from '../../../rules/schemas/workflows.js';
import { createActionRoute } from '../review/routes.js';
import { deleteDraft } from '../review/transitions.js';
import { downloadSignedPdf } from './completion.js';
import { insertWorkflow, renewWorkflow, updateWorkflow } from './drafts.js';
import { listWorkflows } from './listWorkflows.js';
import {
  mailCopies,
  remindSigners,
  resendToSigner,
  sendWorkflow,
  startInPersonSigning,
} from './sending.js';
import { voidWorkflow } from './voiding.js';
import { workflowType } from './workflowType.js';

/** The PDF is one of the client's documents, which may have been restricted. */
async function exportSignedPdf(context) {
  const { store, record: workflow } = context;
  if (workflow.documentId) {
    await store.documents.get(workflow.documentId, { fields: [] });
  }
  return downloadSignedPdf(context, workflow, workflow.name);
}

const routes = [
  {
    method: 'GET',
    url: '/workflows',
    summary: 'List signature workflows with their signers',
    query: workflowQuerySchema,
    handler: listWorkflows,
  },
  {
    method: 'POST',
    url: '/workflows',
    summary: 'Create a draft workflow',
    status: 201,
    body: newWorkflowSchema,
    audit: 'workflow.create',
    handler: context => insertWorkflow(context, context.body),
    present: workflowType.present,
  },
  {
    method: 'GET',
    url: '/workflows/:id',
    summary: "Read a workflow with each signer's state",
    present: workflowType.present,
  },
  {
    method: 'PATCH',
    url: '/workflows/:id',
    summary: 'Change the touched fields of a draft, or rename a workflow',
    body: workflowPatchSchema,
    audit: 'workflow.update',
    handler: updateWorkflow,
    present: workflowType.present,
  },
  {
    method: 'DELETE',
    url: '/workflows/:id',
    summary: 'Delete a draft workflow',
    audit: 'workflow.delete',
    handler: context => deleteDraft(context, workflowType, context.record),
  },
  {
    method: 'GET',
    url: '/workflows/:id/pdf',
    summary: 'Download the signed PDF',
    audit: 'workflow.export',
    handler: exportSignedPdf,
  },
  createActionRoute(workflowType, 'send', {
    summary: 'Complete and freeze the form, and ask its signers',
    handler: sendWorkflow,
  }),
  createActionRoute(workflowType, 'remind', {
    summary: 'Remind the signers whose turn it is',
    handler: remindSigners,
  }),
  createActionRoute(workflowType, 'resend', {
    summary: "Revoke a signer's links, and ask again at the given address",
    body: resendSchema,
    handler: resendToSigner,
  }),
  {
    method: 'POST',
    url: '/workflows/:id/in-person',
    summary: "Make a token for a signer to sign on the caller's device",
    body: signerChoiceSchema,
    audit: 'workflow.inPerson',
    handler: startInPersonSigning,
  },
  createActionRoute(workflowType, 'copies', {
    summary: 'Mail each signer a new link to the signed PDF',
    handler: mailCopies,
  }),
  createActionRoute(workflowType, 'renew', {
    summary: 'Draft the workflow that replaces a completed one',
    handler: renewWorkflow,
  }),
  createActionRoute(workflowType, 'void', {
    summary: 'Void a sent or completed workflow',
    body: reasonBodySchema.partial(),
    handler: context =>
      voidWorkflow(context, context.record, context.body.reason),
  }),
];

export const workflowRoutes = routes.map(route => ({
  permission: 'form-manage',
  table: 'workflows',
  ...route,
}));
