import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { languageNames } from '../../../../rules/languages';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { usePermission } from '../../../hooks/useProfile';

const MissingLanguageBanner = ({ chosenForm, language }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayTranslate = usePermission('template-manage');

  return (
    <Banner
      tone="caution"
      icon="translate"
      title={t('workflows.missingLanguage', {
        language: languageNames[language],
      })}
      message={t('workflows.missingLanguageHint', {
        original: languageNames[chosenForm.language],
      })}
    >
      {mayTranslate && (
        <Button
          variant="secondary"
          label={t('workflows.translate')}
          onPress={() =>
            navigation.navigate('TemplateTranslation', {
              id: chosenForm.templateId,
              language,
            })
          }
        />
      )}
    </Banner>
  );
};

export default MissingLanguageBanner;
