import { findSigners } from './signers.js';

/**
 * Adds the signatures of the completed workflows of `form`, with their answers. They
 * are the content of the signed PDF, so only a reader of that document gets them.
 */
export async function addFormSignatures(context, { form }) {
  const { store, orgStore } = context;
  const workflows = await orgStore.workflows.findAll({
    where: { formInstanceId: form.id, status: 'completed' },
    fields: ['documentId'],
  });
  const documents = await store.documents.findAll({
    where: {
      id: { in: workflows.map(({ documentId }) => documentId) },
      voidedAt: null,
    },
    fields: [],
  });
  const readableIds = new Set(documents.map(({ id }) => id));
  const readableWorkflows = workflows.filter(({ documentId }) =>
    readableIds.has(documentId),
  );
  const signers = await findSigners(
    context,
    { in: readableWorkflows.map(({ id }) => id) },
    ['name', 'signedAt', 'answersFields', 'signedContent'],
  );
  form.signatures = signers
    .filter(signer => signer.answersFields)
    .map(({ name, signedAt, signedContent }) => ({
      name,
      signedAt,
      values: signedContent.values,
    }));
}
