import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { useRef, useState } from 'react';
import { v7 as createId } from 'uuid';
import {
  newWorkflowSchema,
  sendableWorkflowSchema,
} from '../../../../rules/schemas/workflows';
import { signerInputFields } from '../../../../rules/workflows';
import { useFormQuery } from '../../../api/formsApi';
import { useCreateResource, useUpdateResource } from '../../../api/resourceApi';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { workflowType } from '../recordTypes';

const toFormValues = workflow => ({
  ...pick(workflow, 'name', 'formInstanceId', 'inOrder', 'expiresOn'),
  signers: workflow.signers.map(signer => pick(signer, signerInputFields)),
});

/** Edits the draft `workflow`, or a new one that starts with the form `formId`. */
export function useWorkflowDraft({ workflow, formId = null }) {
  const createResource = useCreateResource();
  const updateResource = useUpdateResource();
  const saveEdit = useConflictPrompt();
  const [id] = useState(() => workflow?.id ?? createId());
  const mayExistRef = useRef(false);
  const initialName = useFormQuery(formId, { skip: !formId }).data?.name ?? '';
  const form = useDraftForm({
    draftKey: `workflow:${workflow?.id ?? formId}`,
    schema: newWorkflowSchema,
    defaultValues: workflow
      ? toFormValues(workflow)
      : {
          name: initialName,
          formInstanceId: formId,
          signers: [],
          inOrder: false,
          expiresOn: null,
        },
  });
  const sendPatch = data =>
    updateResource({ url: `${workflowType.path}/${id}`, data });

  async function saveNewWorkflow(values) {
    // Repeating a create changes nothing, so later values need an update too.
    const isRepeat = mayExistRef.current;
    mayExistRef.current = true;
    await createResource({ url: workflowType.path, data: { ...values, id } });
    if (isRepeat) {
      await sendPatch(values);
    }
  }

  async function saveWorkflow(values, edit) {
    if (!workflow) {
      await saveNewWorkflow(values);
    } else if (!isEmpty(edit.changes)) {
      await saveEdit(sendPatch, edit);
    }
  }

  return {
    id,
    form,
    saveDraft: form.createSubmitHandler(saveWorkflow),
    saveSendable: form.createSubmitHandler(
      saveWorkflow,
      sendableWorkflowSchema,
    ),
  };
}
