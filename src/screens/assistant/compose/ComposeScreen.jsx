import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { composeFormSchema } from '../../../../rules/schemas/assistant';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import ChoiceField from '../../../components/fields/ChoiceField';
import FormField from '../../../components/fields/FormField';
import { clientSource } from '../../../components/fields/pickerSources';
import RecordPicker from '../../../components/fields/RecordPicker';
import { useStartRecord } from '../../../components/records/client/useStartRecord';
import { useClient } from '../../../hooks/useClient';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useDraftId } from '../../../hooks/useDraftId';
import { useIsOnline } from '../../../hooks/useIsOnline';
import TemplateField from '../../forms/components/TemplateField';
import AssistantAction from '../components/AssistantAction';
import { useAssistantRequest, useLacksModel } from '../useAssistantRequest';
import { getRecordType } from './getRecordType';
import PromptFields from './PromptFields';

const removeRoute = key => state => {
  const routes = state.routes.filter(route => route.key !== key);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

const ComposeScreen = ({ navigation, route }) => {
  const { type: initialType = 'case_note', clientId } = route.params ?? {};
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const lacksModel = useLacksModel();
  const request = useAssistantRequest('/ai/draft');
  const getDraftId = useDraftId();
  const displayName = useClient(clientId).data?.displayName;
  const form = useDraftForm({
    draftKey: ['compose', initialType, clientId].join(':'),
    schema: composeFormSchema,
    defaultValues: {
      client: displayName ? { id: clientId, displayName } : null,
      type: initialType,
      prompt: '',
      language: i18n.language,
    },
  });
  const type = form.watch('type');
  const recordType = getRecordType(type);
  const startRecord = useStartRecord(recordType);

  const generateDraft = form.createSubmitHandler(
    async ({ client, ...values }) => {
      const body = { ...values, clientId: client.id };
      const id = getDraftId(body);
      await request.send({ ...body, id });
      navigation.replace(recordType.screens.detail, { id });
    },
  );
  const continueInEditor = form.createSubmitHandler(
    async ({ client, prompt }) => {
      await startRecord({ clientId: client.id, type, text: prompt });
      navigation.dispatch(removeRoute(route.key));
    },
  );

  const footer = (
    <>
      {!lacksModel && (
        <AssistantAction
          request={request}
          label={t('assistant.compose.generate')}
          progressLabel={t('assistant.compose.progress')}
          onPress={generateDraft}
        />
      )}
      {(lacksModel || !isOnline) && type !== 'form' && (
        <Button
          label={t('assistant.compose.continue')}
          onPress={continueInEditor}
        />
      )}
    </>
  );

  return (
    <Screen title={t('assistant.compose.open')} footer={footer}>
      {lacksModel && (
        <Banner
          title={t('assistant.compose.notSetUp')}
          message={t('assistant.compose.notSetUpHint')}
        />
      )}
      <FormField
        form={form}
        name="client"
        as={RecordPicker}
        source={clientSource}
        label={t('terms.labels.client')}
      />
      <FormField
        form={form}
        name="type"
        as={ChoiceField}
        label={t('assistant.compose.type')}
        options={[
          { value: 'case_note', label: t('caseNoteTypes.case_note') },
          {
            value: 'progress_summary',
            label: t('caseNoteTypes.progress_summary'),
          },
          { value: 'incident', label: t('incidentTerms.title') },
          ...(lacksModel ? [] : [{ value: 'form', label: t('forms.one') }]),
        ]}
      />
      {type === 'form' && (
        <FormField form={form} name="templateId" as={TemplateField} />
      )}
      <PromptFields form={form} type={type} />
    </Screen>
  );
};

export default ComposeScreen;
