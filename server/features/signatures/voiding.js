import { hasPermission } from '../../../rules/permissions.js';
import { ForbiddenError } from '../../http/errors.js';
import { applyTransition } from '../review/transitions.js';
import { auditWorkflow, workflowType } from './workflowType.js';

/** Voids the locked `workflow` with its filed PDF. Its links then say so. */
export async function voidWorkflow(context, workflow, reason) {
  const { orgStore, actor, now } = context;
  const changes = { voidedAt: now, voidedBy: actor.id, voidReason: reason };
  const voided = await applyTransition(context, workflowType, workflow, {
    action: 'void',
    reason,
    changes,
  });
  await orgStore.signers.updateWhere(
    { workflowId: workflow.id },
    { voidedAt: now },
  );
  if (workflow.status === 'completed') {
    const document = await orgStore.documents.getForUpdate(workflow.documentId);
    if (!document.voidedAt) {
      await orgStore.documents.update(document.id, changes);
    }
    if (workflow.renewsId) {
      await orgStore.workflows.update(workflow.renewsId, { renewedAt: null });
    }
  }
  return voided;
}

/** A voided form takes its sent and completed workflows with it. */
export async function voidFormWorkflows(context, { record: form, action }) {
  if (action !== 'void') {
    return;
  }
  const workflows = await context.orgStore.workflows.findAll({
    where: {
      formInstanceId: form.id,
      status: { in: workflowType.transitions.void.from },
    },
    forUpdate: true,
  });
  if (workflows.length > 0 && !hasPermission(context.actor, 'form-manage')) {
    throw new ForbiddenError();
  }
  for (const workflow of workflows) {
    await voidWorkflow(context, workflow, form.voidReason);
    await auditWorkflow(context, workflow, 'workflow.void');
  }
}
