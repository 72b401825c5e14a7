import { useTranslation } from 'react-i18next';
import { promptFormSchema } from '../../../../rules/schemas/assistant';
import IconButton from '../../../components/common/IconButton';
import { useDraftForm } from '../../../hooks/useDraftForm';
import AssistantAction from '../components/AssistantAction';
import AssistantCard from '../components/AssistantCard';
import { useAssistantRequest } from '../useAssistantRequest';
import PromptFields from './PromptFields';

/** After `sendChanges` the editor has no unsaved text, so it shows the new draft. */
const PromptCard = ({ type, record, defaultValues, sendChanges, onClose }) => {
  const { t } = useTranslation();
  const request = useAssistantRequest('/ai/draft');
  const form = useDraftForm({
    draftKey: `prompt:${record.id}`,
    schema: promptFormSchema,
    defaultValues,
  });

  const generateDraft = form.createSubmitHandler(async values => {
    await sendChanges();
    await request.send({
      ...values,
      type,
      id: record.id,
      clientId: record.clientId,
    });
    onClose();
  });

  return (
    <AssistantCard
      title={t('assistant.compose.open')}
      caption={t(
        type === 'form'
          ? 'assistant.compose.fillsForm'
          : 'assistant.compose.replacesText',
      )}
      action={
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      }
    >
      <PromptFields form={form} type={type} />
      <AssistantAction
        request={request}
        label={t('assistant.compose.generate')}
        progressLabel={t('assistant.compose.progress')}
        onPress={generateDraft}
      />
    </AssistantCard>
  );
};

export default PromptCard;
