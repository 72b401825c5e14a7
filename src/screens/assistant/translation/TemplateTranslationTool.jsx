import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import AssistantAction from '../components/AssistantAction';
import UnsupportedDetails from '../components/UnsupportedDetails';
import { useAssistantRequest, useLacksModel } from '../useAssistantRequest';

const TemplateTranslationTool = ({ texts, language, onTranslated }) => {
  const { t } = useTranslation();
  const lacksModel = useLacksModel();
  const request = useAssistantRequest('/ai/translate-wording');
  const [unsupportedDetails, setUnsupportedDetails] = useState(null);

  async function draftTranslation() {
    const reply = await request.send({ texts, language });
    onTranslated(reply.translations);
    setUnsupportedDetails(reply.unsupportedDetails);
  }

  return (
    !lacksModel && (
      <>
        <AssistantAction
          request={request}
          label={t('assistant.translation.draft')}
          progressLabel={t('assistant.translation.progress')}
          onPress={draftTranslation}
        />
        {unsupportedDetails && (
          <>
            <Banner
              tone="assist"
              icon="creation"
              message={t('assistant.translation.review')}
            />
            <UnsupportedDetails details={unsupportedDetails} />
          </>
        )}
      </>
    )
  );
};

export default TemplateTranslationTool;
