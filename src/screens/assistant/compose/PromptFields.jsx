import { useTranslation } from 'react-i18next';
import FormField from '../../../components/fields/FormField';
import { contentLanguageOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';
import PromptField from '../components/PromptField';

const PromptFields = ({ form, type, autoFocus }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="prompt"
        as={PromptField}
        label={t('assistant.compose.prompt')}
        placeholder={t([
          `assistant.compose.placeholders.${type}`,
          'assistant.compose.placeholders.other',
        ])}
        rows={5}
        autoFocus={autoFocus}
      />
      <FormField
        form={form}
        name="language"
        as={SelectField}
        icon="translate"
        label={t('assistant.compose.language')}
        options={contentLanguageOptions}
      />
    </>
  );
};

export default PromptFields;
