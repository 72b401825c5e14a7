import isEmpty from 'lodash/isEmpty';
import { acceptsStaffValue } from '../../../../rules/forms';
import { createStaffValuesSchema } from '../../../../rules/schemas/forms';
import { useUpdateResource } from '../../../api/resourceApi';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { formType } from '../recordTypes';

/** Edits the `values` of the draft `record`. `saveComplete` also checks required ones. */
export function useFormDraft({ id, fields, values }) {
  const updateResource = useUpdateResource();
  const saveEdit = useConflictPrompt();
  const form = useDraftForm({
    draftKey: `form:${id}`,
    defaultValues: Object.fromEntries(
      fields
        .filter(acceptsStaffValue)
        .map(({ key }) => [key, values[key] ?? null]),
    ),
  });

  async function sendChanges(allValues, { changes, base }) {
    if (!isEmpty(changes)) {
      await saveEdit(
        data => updateResource({ url: `${formType.path}/${id}`, data }),
        {
          changes: { values: changes },
          base: { values: base },
        },
      );
    }
  }
  const saveValues = options =>
    form.createSubmitHandler(
      sendChanges,
      createStaffValuesSchema(fields, options),
    )();

  return {
    form,
    saveDraft: () => saveValues({ isDraft: true }),
    saveComplete: () => saveValues({ isDraft: false }),
  };
}
