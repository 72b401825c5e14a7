// What a member, of the staff or with the signer role, was asked to sign.
import keyBy from 'lodash/keyBy.js';
import { localizeWording } from '../../../rules/forms.js';
import { ANY_USER } from '../../../rules/permissions.js';
import { signatureRequestQuerySchema } from '../../../rules/schemas/workflows.js';
import { pendingSignerStatuses } from '../../../rules/workflows.js';
import { downloadSignedPdf } from './completion.js';
import { createSignerToken } from './links.js';

const getTitle = ({ translate }, workflow) =>
  localizeWording(workflow.frozenForm, translate.lng).name;

async function listRequests(context) {
  const { store, orgStore, query } = context;
  const page = await store.signers.list({
    ...query,
    where: { status: query.signed ? 'signed' : { in: pendingSignerStatuses } },
    fields: ['workflowId', 'status', 'signedAt'],
    sort: 'sentAt',
    direction: 'desc',
  });
  const workflows = await orgStore.workflows.findAll({
    where: { id: { in: page.items.map(signer => signer.workflowId) } },
    fields: ['frozenForm', 'authorName', 'completedAt'],
  });
  const workflowsById = keyBy(workflows, 'id');
  const items = page.items.map(({ workflowId, ...signer }) => {
    const workflow = workflowsById[workflowId];
    return {
      ...signer,
      title: getTitle(context, workflow),
      clientName: workflow.frozenForm.clientName,
      senderName: workflow.authorName,
      completedAt: workflow.completedAt,
    };
  });
  return { ...page, items };
}

async function readWorkflow({ orgStore, record: signer, annotateAudit }) {
  const workflow = await orgStore.workflows.get(signer.workflowId, {
    fields: ['clientId', 'documentId', 'frozenForm'],
  });
  annotateAudit({ recordId: workflow.id, clientId: workflow.clientId });
  return workflow;
}

async function startSigning(context) {
  await readWorkflow(context);
  return {
    token: await createSignerToken(context, context.record.id, 'account'),
  };
}

async function downloadOwnCopy(context) {
  const workflow = await readWorkflow(context);
  return downloadSignedPdf(context, workflow, getTitle(context, workflow));
}

export const requestRoutes = [
  {
    method: 'GET',
    url: '/signature-requests',
    summary:
      "List what awaits the caller's signature, or what they have signed",
    permission: ANY_USER,
    query: signatureRequestQuerySchema,
    handler: listRequests,
  },
  {
    method: 'POST',
    url: '/signature-requests/:id/start',
    summary: 'Make a token with which the caller signs in the app',
    permission: ANY_USER,
    parentTable: 'signers',
    audit: 'signing.start',
    handler: startSigning,
  },
  {
    method: 'GET',
    url: '/signature-requests/:id/pdf',
    summary: 'Download the finished PDF of a form that the caller signed',
    permission: ANY_USER,
    parentTable: 'signers',
    audit: 'signing.download',
    handler: downloadOwnCopy,
  },
];
