import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { promptFormSchema } from '../../../../rules/schemas/assistant';
import { waitForReads } from '../../../api/api';
import IconButton from '../../../components/common/IconButton';
import Sheet from '../../../components/common/Sheet';
import { useDraftForm } from '../../../hooks/useDraftForm';
import AssistantAction from '../components/AssistantAction';
import AssistantCard from '../components/AssistantCard';
import AssistantProgress from '../components/AssistantProgress';
import { useAssistantRequest } from '../useAssistantRequest';
import PromptFields from './PromptFields';

const READ_TIMEOUT_MS = 5000;

/**
 * The server saves a generated draft before the editor shows it. Until then a
 * modal covers the editor, so that the old text can't be edited or submitted.
 * `onGenerated(record)` gets the reply, in case the editor's own read fails.
 */
const PromptCard = ({
  type,
  record,
  defaultValues,
  sendChanges,
  onGenerated,
  onClose,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isGenerating, setIsGenerating] = useState(false);
  const request = useAssistantRequest('/ai/draft');
  const form = useDraftForm({
    draftKey: `prompt:${record.id}`,
    schema: promptFormSchema,
    defaultValues,
  });

  const generateDraft = form.createSubmitHandler(async values => {
    Keyboard.dismiss();
    setIsGenerating(true);
    try {
      await sendChanges();
      const generatedRecord = await request.send({
        ...values,
        type,
        id: record.id,
        clientId: record.clientId,
      });
      onGenerated?.(generatedRecord);
    } finally {
      await dispatch(waitForReads(READ_TIMEOUT_MS));
      setIsGenerating(false);
    }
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
      <PromptFields form={form} type={type} autoFocus />
      {isGenerating ? (
        <Sheet
          title={t('assistant.compose.open')}
          closesOnScrim={false}
          onClose={request.cancel}
        >
          <AssistantProgress
            request={request}
            label={t('assistant.compose.progress')}
          />
        </Sheet>
      ) : (
        <AssistantAction
          request={request}
          label={t('assistant.compose.generate')}
          onPress={generateDraft}
        />
      )}
    </AssistantCard>
  );
};

export default PromptCard;
