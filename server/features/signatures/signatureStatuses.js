import difference from 'lodash/difference.js';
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

/** A form is unsigned while a workflow of it is open, or if all were voided. */
async function findUnsignedFormIds({ orgStore }) {
  async function findFormIds(where) {
    const workflows = await orgStore.workflows.findAll({
      where,
      fields: ['formInstanceId'],
    });
    return workflows.map(workflow => workflow.formInstanceId);
  }
  const openIds = await findFormIds({ status: 'sent' });
  const voidedIds = await findFormIds({ status: 'voided' });
  const signedIds = await findFormIds({
    status: 'completed',
    formInstanceId: { in: voidedIds },
  });
  return [...openIds, ...difference(voidedIds, signedIds)];
}

/** Adds `query.unsigned` to the `where` of a list of forms. */
export async function addUnsignedFilter(context, { query, where }) {
  if (query.unsigned !== undefined) {
    const formIds = await findUnsignedFormIds(context);
    where.id = query.unsigned ? { in: formIds } : { notIn: formIds };
  }
}
