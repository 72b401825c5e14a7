import { FieldError } from '../../http/errors.js';
import { signersTable, workflowsTable } from './tables.js';

export const findSigners = ({ orgStore }, workflowId, fields) =>
  orgStore.signers.findAll({ where: { workflowId }, sort: 'position', fields });

/** Locks the workflow of `signerId`, and returns `{ workflow, signers, signer }` in full. */
export async function lockSigning(context, signerId) {
  const { orgStore } = context;
  const { workflowId } = await orgStore.signers.get(signerId, {
    fields: ['workflowId'],
  });
  const workflow = await orgStore.workflows.find(
    { id: workflowId },
    {
      forUpdate: true,
      fields: [...workflowsTable.defaultFields, 'frozenForm'],
    },
  );
  const signers = await findSigners(context, workflowId, [
    ...signersTable.defaultFields,
    'signedContent',
  ]);
  return {
    workflow,
    signers,
    signer: signers.find(({ id }) => id === signerId),
  };
}

/** Returns the active members whom `inputs` name by `userId` or by `email`. */
export const findSigningMembers = ({ orgStore }, inputs) =>
  orgStore.staff.findAll({
    where: {
      active: true,
      or: inputs.map(({ userId, email }) =>
        userId ? { id: userId } : { email },
      ),
    },
    fields: ['displayName', 'email', 'language'],
  });

/** A signer whose address is a member's also finds the request in the app. */
export async function replaceSigners(context, workflowId, inputs) {
  const { orgStore, organization } = context;
  await orgStore.signers.removeWhere({ workflowId });
  if (inputs.length === 0) {
    return;
  }
  const members = await findSigningMembers(context, inputs);
  const rows = inputs.map((input, position) => {
    const member = members.find(({ id, email }) =>
      input.userId ? id === input.userId : email === input.email,
    );
    if (input.userId && !member) {
      throw new FieldError('signers', 'signer_not_member');
    }
    return {
      ...input,
      workflowId,
      position,
      userId: member?.id,
      name: input.name || member.displayName,
      email: member?.email ?? input.email,
      language:
        input.language ?? member?.language ?? organization.defaultLanguage,
    };
  });
  await orgStore.signers.insertMany(rows);
}
