import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import {
  newWorkflowSchema,
  sendableWorkflowSchema,
} from '../../../../rules/schemas/workflows';
import { signerInputFields } from '../../../../rules/workflows';
import { useFormQuery } from '../../../api/formsApi';
import { useUpdateResource } from '../../../api/resourceApi';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNewRecord } from '../../../hooks/useNewRecord';
import { workflowType } from '../recordTypes';

const toFormValues = workflow => ({
  ...pick(workflow, 'name', 'formInstanceId', 'inOrder', 'expiresOn'),
  signers: workflow.signers.map(signer => pick(signer, signerInputFields)),
});

/** Edits the draft `workflow`, or a new one that starts with the form `formId`. */
export function useWorkflowDraft({ workflow, formId = null }) {
  const updateResource = useUpdateResource();
  const saveEdit = useConflictPrompt();
  const { id: newId, createRecord } = useNewRecord(workflowType.path);
  const id = workflow?.id ?? newId;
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

  async function saveWorkflow(values, edit) {
    if (!workflow) {
      await createRecord(values);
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
