import groupBy from 'lodash/groupBy.js';
import { getSignatureStatus } from '../../../rules/workflows.js';

/**
 * Adds `signatureStatus` to each of `forms`. Sending completes a form, so a reader
 * with no access to its workflows could otherwise take a declined consent as given.
 */
export async function addSignatureStatuses({ orgStore, today }, { forms }) {
  const workflows = await orgStore.workflows.findAll({
    where: { formInstanceId: { in: forms.map(({ id }) => id) } },
    fields: ['formInstanceId', 'status', 'expiresOn'],
  });
  const declinedSigners = await orgStore.signers.findAll({
    where: {
      workflowId: { in: workflows.map(({ id }) => id) },
      status: 'declined',
    },
    fields: ['workflowId'],
  });
  const declinedIds = new Set(declinedSigners.map(each => each.workflowId));
  const workflowsByFormId = groupBy(
    workflows.map(each => ({ ...each, isDeclined: declinedIds.has(each.id) })),
    'formInstanceId',
  );
  for (const form of forms) {
    form.signatureStatus = getSignatureStatus(
      workflowsByFormId[form.id] ?? [],
      today,
    );
  }
}
