import { ANY_USER } from '../../../rules/permissions.js';
import { pendingSignerStatuses } from '../../../rules/workflows.js';
import { addFormSignatures } from './formSignatures.js';
import { createStatusFilter } from './listWorkflows.js';
import { mailTemplates } from './mail.js';
import { requestRoutes } from './requestRoutes.js';
import {
  addSignatureStatuses,
  addUnsignedFilter,
} from './signatureStatuses.js';
import { signingRoutes } from './signingRoutes.js';
import { signersTable, workflowsTable } from './tables.js';
import { voidFormWorkflows } from './voiding.js';
import { workflowRoutes } from './workflowRoutes.js';

/** Sending completes a form, so a draft form has only draft workflows. */
async function deleteFormWorkflows({ orgStore }, { record: form }) {
  const where = { formInstanceId: form.id };
  const workflows = await orgStore.workflows.findAll({ where, fields: [] });
  await orgStore.signers.removeWhere({
    workflowId: { in: workflows.map(({ id }) => id) },
  });
  await orgStore.workflows.removeWhere(where);
}

const createWorkflowCounter = status => ({
  permission: 'form-manage',
  count: async context =>
    context.store.workflows.count(await createStatusFilter(context, status)),
});

export default {
  tables: [workflowsTable, signersTable],
  routes: [...workflowRoutes, ...signingRoutes, ...requestRoutes],
  mailTemplates,
  listeners: {
    'form.deleting': deleteFormWorkflows,
    'form.filtering': addUnsignedFilter,
    'form.listing': addSignatureStatuses,
    'form.presenting': async (context, { form }) => {
      await addFormSignatures(context, { form });
      await addSignatureStatuses(context, { forms: [form] });
    },
    'form.transitioned': voidFormWorkflows,
    'workflow.deleting': ({ orgStore }, { record }) =>
      orgStore.signers.removeWhere({ workflowId: record.id }),
  },
  counters: {
    ownSignaturesDue: {
      permission: ANY_USER,
      count: ({ store }) =>
        store.signers.count({ status: { in: pendingSignerStatuses } }),
    },
    expiringConsents: createWorkflowCounter('expiring'),
    declinedWorkflows: createWorkflowCounter('declined'),
  },
};
