import { useTranslation } from 'react-i18next';
import { documentPatchSchema } from '../../../../rules/schemas/documents';
import { useRecordAction } from '../../../api/recordsApi';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import DateField from '../../../components/fields/DateField';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useRecordForm } from '../../../hooks/useRecordForm';
import DocumentFactsCard from './DocumentFactsCard';

const emptyValues = {
  fileName: '',
  documentDate: null,
  restricted: false,
  replaced: false,
};

const DocumentEditor = ({ document }) => {
  const { id } = document;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const askConfirmation = useConfirmation();
  const sendAction = useRecordAction();
  const { form, save } = useRecordForm({
    path: '/documents',
    record: document,
    schema: documentPatchSchema,
    emptyValues,
    onSaved: closeScreen,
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
      footer={<Button label={t('common.save')} onPress={save} />}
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
