import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fillPermissions, localizeWording } from '../../../../rules/forms';
import { useTemplateQuery } from '../../../api/formsApi';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import QueryScreen from '../../../components/common/QueryScreen';
import Screen from '../../../components/common/Screen';
import ChoiceField from '../../../components/fields/ChoiceField';
import { toLanguageOptions } from '../../../components/fields/options';
import { usePermission } from '../../../hooks/useProfile';
import TemplatePreview from './TemplatePreview';
import TranslationsCard from './TranslationsCard';

const TemplateDetail = ({ id }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplateQuery(id);
  const mayEdit = usePermission('template-manage');
  const mayFill = usePermission(fillPermissions);
  const [language, setLanguage] = useState(i18n.language);

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('templates.edit')}
      onPress={() => navigation.navigate('TemplateEditor', { id })}
    />
  );
  const fillButton = (
    <Button
      label={t('templates.fill')}
      onPress={() => navigation.navigate('NewForm', { templateId: id })}
    />
  );

  const renderTemplate = template => {
    const wording = localizeWording(template, language);
    return (
      <Screen
        title={localizeWording(template, i18n.language).name}
        subtitle={!template.active && t('templates.retired')}
        actions={mayEdit && editButton}
        footer={mayFill && template.active && fillButton}
      >
        {mayEdit && <TranslationsCard template={template} />}
        {template.languages.length > 1 && (
          <ChoiceField
            label={t('templates.previewLanguage')}
            options={toLanguageOptions(template.languages)}
            value={wording.language}
            onChange={setLanguage}
          />
        )}
        <TemplatePreview wording={wording} />
      </Screen>
    );
  };

  return (
    <QueryScreen title={t('templates.one')} query={query}>
      {renderTemplate}
    </QueryScreen>
  );
};

export default TemplateDetail;
