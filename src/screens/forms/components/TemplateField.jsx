import { useTranslation } from 'react-i18next';
import { useTemplateQuery } from '../../../api/formsApi';
import RecordIdField from '../../../components/fields/RecordIdField';
import { createTemplateSource } from '../pickerSources';

/** The value is the id of a template that is in use. */
const TemplateField = props => {
  const { t, i18n } = useTranslation();
  const source = createTemplateSource(i18n.language);
  const { data: template } = useTemplateQuery(props.value, {
    skip: !props.value,
  });
  return (
    <RecordIdField
      {...props}
      label={t('templates.one')}
      source={source}
      initialText={template && source.getLabel(template)}
    />
  );
};

export default TemplateField;
