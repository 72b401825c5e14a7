import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as createId } from 'uuid';
import { newFormSchema } from '../../../../rules/schemas/forms';
import { useTemplateQuery } from '../../../api/formsApi';
import { useCreateResource } from '../../../api/resourceApi';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import FormField from '../../../components/fields/FormField';
import { clientSource } from '../../../components/fields/pickerSources';
import { useClient } from '../../../hooks/useClient';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import RecordIdPicker from '../components/RecordIdPicker';
import { createTemplateSource } from '../pickerSources';
import { formType } from '../recordTypes';

const NewFormScreen = ({ clientId, templateId }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const createResource = useCreateResource();
  const [id] = useState(() => createId());
  const form = useValidatedForm({
    schema: newFormSchema,
    defaultValues: { id, clientId, templateId },
  });

  const startForm = form.createSubmitHandler(async data => {
    await createResource({ url: formType.path, data });
    navigation.replace('Form', { id });
  });

  return (
    <Screen
      title={t('forms.fill')}
      footer={<Button label={t('common.continue')} onPress={startForm} />}
    >
      <FormField
        form={form}
        name="templateId"
        as={RecordIdPicker}
        label={t('templates.one')}
        source={createTemplateSource(i18n.language)}
        useRecordQuery={useTemplateQuery}
      />
      <FormField
        form={form}
        name="clientId"
        as={RecordIdPicker}
        label={t('terms.labels.client')}
        hint={t('forms.prefillHint')}
        source={clientSource}
        useRecordQuery={useClient}
      />
    </Screen>
  );
};

export default NewFormScreen;
