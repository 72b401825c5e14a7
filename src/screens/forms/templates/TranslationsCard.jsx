import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTranslationStatus } from '../../../../rules/forms';
import { contentLanguages, languageNames } from '../../../../rules/languages';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import StatusPill from '../../../components/common/StatusPill';
import { toLanguageOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';

const appearances = {
  original: { icon: 'star-outline', tone: 'brand' },
  accepted: { icon: 'check-circle-outline', tone: 'good' },
  unaccepted: { icon: 'alert-outline', tone: 'caution' },
  incomplete: { icon: 'alert-outline', tone: 'caution' },
};

const TranslationsCard = ({ template }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = template;
  const isMissing = language =>
    getTranslationStatus(template, language) === 'missing';
  const missingLanguages = contentLanguages.filter(isMissing);
  const editWording = language =>
    language === template.language
      ? navigation.navigate('TemplateEditor', { id })
      : navigation.navigate('TemplateTranslation', { id, language });

  return (
    <Card title={t('templates.languages')} icon="translate">
      {contentLanguages
        .filter(language => !isMissing(language))
        .map(language => {
          const status = getTranslationStatus(template, language);
          return (
            <ListRow
              key={language}
              isPlain
              title={languageNames[language]}
              onPress={() => editWording(language)}
            >
              <StatusPill
                label={t(`templates.translationStatuses.${status}`)}
                {...appearances[status]}
              />
            </ListRow>
          );
        })}
      {missingLanguages.length > 0 && (
        <Row>
          <SelectField
            isChip
            icon="plus"
            label={t('forms.language')}
            placeholder={t('templates.addLanguage')}
            options={toLanguageOptions(missingLanguages)}
            onChange={editWording}
          />
        </Row>
      )}
    </Card>
  );
};

export default TranslationsCard;
