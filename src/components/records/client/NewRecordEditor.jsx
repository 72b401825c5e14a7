import isEmpty from 'lodash/isEmpty';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import * as z from 'zod';
import { idSchema, nameSchema } from '../../../../rules/schemas/common';
import { useClient } from '../../../hooks/useClient';
import { useDraftActions } from '../../../hooks/useDraftActions';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { getNow } from '../../../hooks/useNow';
import Screen from '../../common/Screen';
import Slot from '../../common/Slot';
import FormField from '../../fields/FormField';
import { clientSource } from '../../fields/pickerSources';
import RecordPicker from '../../fields/RecordPicker';
import DraftBar from '../DraftBar';
import { getNewRecordKey, useResumeKeptInput } from './useResumeKeptInput';
import { useStartingText } from './useStartRecord';

const pickedClientSchema = z.object({
  client: z.object({ id: idSchema, displayName: nameSchema }),
});

/** Tells whether `values` fills a field that is blank in `emptyValues`. */
const hasFilledField = (values, emptyValues) =>
  Object.keys(emptyValues).some(
    name => isEmpty(emptyValues[name]) && !isEmpty(values[name]),
  );

/**
 * Writes a record with `<FieldsComponent form clientId isNew />`.
 * `getPreview(values)` returns the fields that the server will add, which screens
 * need until then. Its `key` must be `clientId`, the route's parameter.
 */
const NewRecordEditor = ({
  recordType,
  clientId,
  emptyValues,
  getPreview,
  FieldsComponent,
}) => {
  const { listName } = recordType;
  const { t } = useTranslation();
  const { createDraft } = useDraftActions(recordType);
  const displayName = useClient(clientId).data?.displayName;
  const form = useDraftForm({
    draftKey: getNewRecordKey(recordType, clientId),
    schema: pickedClientSchema.and(recordType.draftSchema),
    defaultValues: {
      ...emptyValues,
      client: displayName ? { id: clientId, displayName } : null,
    },
  });
  const pickedClient = useWatch({ control: form.control, name: 'client' });
  const hasInput = useWatch({
    control: form.control,
    compute: values => hasFilledField(values, emptyValues),
  });
  useStartingText(recordType, form);
  useResumeKeptInput(recordType, form, {
    clientId: pickedClient?.id,
    skip: hasInput || pickedClient?.id === clientId,
  });

  const createRecord = ({ client, ...values }, status) =>
    createDraft(
      {
        id: createId(),
        clientName: client.displayName,
        status,
        ...getPreview?.(values),
      },
      { ...values, clientId: client.id },
    );
  const save = form.createSubmitHandler(values =>
    createRecord(values, 'draft'),
  );
  const submit = form.createSubmitHandler(
    values => createRecord({ ...values, submittedAt: getNow() }, 'submitted'),
    pickedClientSchema.and(recordType.submissionSchema),
  );

  return (
    <Screen
      title={t(`${listName}.newTitle`)}
      footer={
        <DraftBar
          onSave={save}
          onSubmit={submit}
          submitLabel={t(`${listName}.submit`)}
          submittedMessage={t(`${listName}.submitted`)}
        />
      }
    >
      <FormField
        form={form}
        name="client"
        as={RecordPicker}
        source={clientSource}
        label={t('terms.labels.client')}
      />
      <Slot
        name="record.composeTool"
        type={recordType.composeType}
        client={pickedClient}
        disabled={hasInput}
        onOpen={form.discardDraft}
      />
      <FieldsComponent form={form} clientId={pickedClient?.id} isNew />
    </Screen>
  );
};

export default NewRecordEditor;
