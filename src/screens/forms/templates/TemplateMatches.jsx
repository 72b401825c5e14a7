import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTemplatePages } from '../../../api/formsApi';
import Section from '../../../components/common/Section';
import TemplateRow from './TemplateRow';

const SHOWN_MATCH_COUNT = 6;

const TemplateMatches = ({ q }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const templates =
    useTemplatePages({ q, active: true, limit: SHOWN_MATCH_COUNT }).data
      ?.items ?? [];

  return (
    templates.length > 0 && (
      <Section title={t('templates.title')}>
        {templates.map(template => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() => navigation.navigate('Template', { id: template.id })}
          />
        ))}
      </Section>
    )
  );
};

export default TemplateMatches;
