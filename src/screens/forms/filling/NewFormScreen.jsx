import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { newFormSchema } from '../../../../rules/schemas/forms';
import { useCreateResource } from '../../../api/resourceApi';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import FormField from '../../../components/fields/FormField';
import { clientSource } from '../../../components/fields/pickerSources';
import RecordIdField from '../../../components/fields/RecordIdField';
import { useClient } from '../../../hooks/useClient';
import { useDraftId } from '../../../hooks/useDraftId';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import TemplateField from '../components/TemplateField';
import { formType } from '../recordTypes';

const NewFormScreen = ({ clientId, templateId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createResource = useCreateResource();
  const getDraftId = useDraftId();
  const { data: client } = useClient(clientId);
  const form = useValidatedForm({
    schema: newFormSchema,
    defaultValues: { clientId, templateId },
  });

  const startForm = form.createSubmitHandler(async values => {
    const id = getDraftId(values);
    await createResource({ url: formType.path, data: { ...values, id } });
    navigation.replace('Form', { id });
  });

  return (
    <Screen
      title={t('forms.fill')}
      footer={<Button label={t('common.continue')} onPress={startForm} />}
    >
      <FormField form={form} name="templateId" as={TemplateField} />
      <FormField
        form={form}
        name="clientId"
        as={RecordIdField}
        label={t('terms.labels.client')}
        hint={t('forms.prefillHint')}
        source={clientSource}
        initialText={client?.displayName}
      />
    </Screen>
  );
};

export default NewFormScreen;
