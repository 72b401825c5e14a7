import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGenerationsQuery } from '../../../api/assistantApi';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import UnsupportedDetails from '../components/UnsupportedDetails';
import { useLacksModel } from '../useAssistantRequest';
import PromptCard from './PromptCard';

/**
 * Generates into a stored draft, from its editor. `getTypedText()` gives the
 * writer's own text, which becomes the first prompt so that it isn't lost.
 */
const DraftTool = ({ record, getTypedText, ...cardProps }) => {
  const { t, i18n } = useTranslation();
  const lacksModel = useLacksModel();
  const [promptValues, setPromptValues] = useState(null);
  const { data } = useGenerationsQuery(record.id, {
    skip: !record.aiGenerated && !promptValues,
  });
  const generation = data?.items[0];

  const openPrompt = () =>
    setPromptValues({
      prompt: generation?.prompt ?? getTypedText?.() ?? '',
      language: generation?.language ?? i18n.language,
    });

  function renderControl() {
    if (!promptValues) {
      return (
        <Button
          variant={generation ? 'secondary' : 'assistant'}
          icon="creation"
          label={t(
            generation ? 'assistant.compose.again' : 'assistant.compose.open',
          )}
          onPress={openPrompt}
        />
      );
    }
    return lacksModel ? (
      <Banner title={t('assistant.compose.notSetUp')} />
    ) : (
      <PromptCard
        {...cardProps}
        record={record}
        defaultValues={promptValues}
        onClose={() => setPromptValues(null)}
      />
    );
  }

  return (
    <>
      {generation && (
        <UnsupportedDetails details={generation.unsupportedDetails} />
      )}
      {renderControl()}
    </>
  );
};

export default DraftTool;
