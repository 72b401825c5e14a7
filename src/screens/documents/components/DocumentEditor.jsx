import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { documentPatchSchema } from '../../../../rules/schemas/documents';
import { useUpdateDocument } from '../../../api/documentsApi';
import { useRecordAction } from '../../../api/recordsApi';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import DateField from '../../../components/fields/DateField';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useConflictPrompt } from '../../../hooks/useConflictPrompt';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useNotifier } from '../../../hooks/useNotifier';
import DocumentFactsCard from './DocumentFactsCard';

const editableFields = ['fileName', 'documentDate', 'restricted', 'replaced'];

const DocumentEditor = ({ document }) => {
  const { id } = document;
  const { t } = useTranslation();
  const { notifySuccess } = useNotifier();
  const closeScreen = useCloseScreen();
  const askConfirmation = useConfirmation();
  const saveEdit = useConflictPrompt();
  const updateDocument = useUpdateDocument();
  const sendAction = useRecordAction();
  const form = useDraftForm({
    draftKey: `document:${id}`,
    schema: documentPatchSchema,
    defaultValues: pick(document, editableFields),
  });

  const saveChanges = form.createSubmitHandler(async (values, edit) => {
    await saveEdit(body => updateDocument({ id, ...body }), edit);
    notifySuccess(t('common.saved'));
    closeScreen();
  });

  const confirmVoid = () =>
    askConfirmation({
      title: t('documents.voidTitle'),
      message: t('documents.voidMessage'),
      reasonLabel: t('terms.labels.reason'),
      confirmLabel: t('records.void'),
      isDestructive: true,
      onConfirm: ({ reason }) =>
        sendAction({ path: '/documents', id, action: 'void', reason }),
    });

  return (
    <Screen
      title={t('documents.details')}
      footer={<Button label={t('common.save')} onPress={saveChanges} />}
    >
      <Card>
        <FormField form={form} name="fileName" label={t('documents.name')} />
        <FormField
          form={form}
          name="documentDate"
          as={DateField}
          label={t('documents.date')}
        />
        <FormField
          form={form}
          name="restricted"
          as={SwitchField}
          label={t('documents.restricted')}
          hint={t('documents.restrictedHint')}
        />
        <FormField
          form={form}
          name="replaced"
          as={SwitchField}
          label={t('documents.replaced')}
          hint={t('documents.replacedHint')}
        />
      </Card>
      <DocumentFactsCard document={document} />
      <Button
        variant="danger"
        icon="cancel"
        label={t('records.void')}
        onPress={confirmVoid}
      />
    </Screen>
  );
};

export default DocumentEditor;
