import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { localizeWording } from '../../../../rules/forms';
import {
  newWorkflowSchema,
  sendableWorkflowSchema,
} from '../../../../rules/schemas/workflows';
import {
  getDefaultExpiry,
  signerInputFields,
} from '../../../../rules/workflows';
import { useFormQuery } from '../../../api/formsApi';
import { useUpdateResource } from '../../../api/resourceApi';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNewRecord } from '../../../hooks/useNewRecord';
import { useToday } from '../../../hooks/useNow';
import { workflowType } from '../recordTypes';

const toFormValues = workflow => ({
  ...pick(workflow, 'name', 'formInstanceId', 'inOrder', 'expiresOn'),
  signers: workflow.signers.map(signer => pick(signer, signerInputFields)),
});

/** Edits the draft `workflow`, or a new one that starts with the form `formId`. */
export function useWorkflowDraft({ workflow, formId = null }) {
  const { i18n } = useTranslation();
  const today = useToday();
  const updateResource = useUpdateResource();
  const saveEdit = useConflictPrompt();
  const { id: newId, createRecord } = useNewRecord(workflowType.path);
  const id = workflow?.id ?? newId;
  const { data: initialForm } = useFormQuery(formId, { skip: !formId });
  const initialName = initialForm
    ? localizeWording(initialForm, i18n.language).name
    : '';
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
          expiresOn: getDefaultExpiry(today),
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
