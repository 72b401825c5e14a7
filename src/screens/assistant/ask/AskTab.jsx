import { useTranslation } from 'react-i18next';
import { questionSchema } from '../../../../rules/schemas/assistant';
import { useQuestionPages } from '../../../api/assistantApi';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import FormField from '../../../components/fields/FormField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import AssistantAction from '../components/AssistantAction';
import AssistantCard from '../components/AssistantCard';
import PromptField from '../components/PromptField';
import { useAssistantRequest } from '../useAssistantRequest';
import Exchange from './Exchange';

const EMPTY_VALUES = { question: '' };

const AskTab = ({ client }) => {
  const { t, i18n } = useTranslation();
  const query = useQuestionPages(client.id);
  const request = useAssistantRequest('/ai/ask');
  const form = useDraftForm({
    draftKey: `question:${client.id}`,
    schema: questionSchema,
    defaultValues: EMPTY_VALUES,
  });

  async function askQuestion() {
    await form.createSubmitHandler(({ question }) =>
      request.send({ clientId: client.id, question, language: i18n.language }),
    )();
    form.setValue('question', '');
    form.discardDraft();
  }

  const header = (
    <AssistantCard
      title={t('assistant.ask.heading')}
      caption={t('assistant.ask.scope')}
    >
      <FormField
        form={form}
        name="question"
        as={PromptField}
        label={t('assistant.ask.question')}
        placeholder={t('assistant.ask.placeholder')}
        rows={2}
        readOnly={request.isRunning}
      />
      <AssistantAction
        request={request}
        label={t('assistant.ask.submit')}
        progressLabel={t('assistant.ask.progress')}
        onPress={askQuestion}
      />
    </AssistantCard>
  );

  return (
    <PagedList
      query={query}
      header={header}
      empty={
        <EmptyState
          icon="text-box-search-outline"
          tone="assist"
          title={t('assistant.ask.emptyTitle')}
          message={t('assistant.ask.emptyMessage')}
        />
      }
      renderItem={exchange => <Exchange exchange={exchange} />}
    />
  );
};

export default AskTab;
