import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { contentLanguages, languageNames } from '../../../../rules/languages';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Stack from '../../../components/common/Stack';
import { contentLanguageOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';
import AssistantAction from '../components/AssistantAction';
import UnsupportedDetails from '../components/UnsupportedDetails';
import { useAssistantRequest } from '../useAssistantRequest';

const TranslationPanel = ({ recordType, record, sendChanges }) => {
  const { t, i18n } = useTranslation();
  const request = useAssistantRequest('/ai/translate');
  const [language, setLanguage] = useState(
    [i18n.language, ...contentLanguages].find(code => code !== record.language),
  );
  const [translation, setTranslation] = useState(null);

  async function translateRecord() {
    await sendChanges?.();
    setTranslation(
      await request.send({
        recordType: recordType.name,
        recordId: record.id,
        language,
      }),
    );
  }

  return (
    <Stack>
      <SelectField
        label={t('assistant.translation.language')}
        options={contentLanguageOptions}
        value={language}
        onChange={setLanguage}
      />
      <AssistantAction
        request={request}
        label={t('assistant.translation.submit')}
        progressLabel={t('assistant.translation.progress')}
        onPress={translateRecord}
      />
      {translation && (
        <>
          <Banner
            tone="assist"
            icon="creation"
            title={t('assistant.translation.title', {
              language: languageNames[translation.language],
            })}
          >
            <AppText selectable>
              {Object.values(translation.fields).join('\n\n').trim()}
            </AppText>
            <AppText variant="caption">
              {t('assistant.translation.notice')}
            </AppText>
          </Banner>
          <UnsupportedDetails details={translation.unsupportedDetails} />
        </>
      )}
    </Stack>
  );
};

export default TranslationPanel;
