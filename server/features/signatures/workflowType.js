import groupBy from 'lodash/groupBy.js';
import { workflowTransitions } from '../../../rules/workflows.js';
import { recordAudit } from '../audit/recordAudit.js';
import { findSigners } from './signers.js';

const presentSigner = ({ mailId, mailStatus, ...signer }) => ({
  ...signer,
  mailFailed: mailStatus === 'failed',
});

/** Returns `workflows`, each with its `signers` in order. */
export async function attachSigners(context, workflows) {
  const signers = await findSigners(context, {
    in: workflows.map(({ id }) => id),
  });
  const signersByWorkflowId = groupBy(signers.map(presentSigner), 'workflowId');
  return workflows.map(workflow => ({
    ...workflow,
    signers: signersByWorkflowId[workflow.id] ?? [],
  }));
}

/** Audits an `action` that no staff route declares, such as a `signer`'s. */
export const auditWorkflow = (context, workflow, action, signer) =>
  recordAudit(context, {
    action,
    recordId: workflow.id,
    clientId: workflow.clientId,
    details: signer && { signerId: signer.id },
  });

export const workflowType = {
  name: 'workflow',
  table: 'workflows',
  path: '/workflows',
  transitions: workflowTransitions,
  present: async (context, workflow) =>
    (await attachSigners(context, [workflow]))[0],
};
