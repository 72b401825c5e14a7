import { useTranslation } from 'react-i18next';
import { caseNoteTypes } from '../../../../rules/schemas/caseNotes';
import Columns from '../../../components/common/Columns';
import ChoiceField from '../../../components/fields/ChoiceField';
import DateField from '../../../components/fields/DateField';
import FormField from '../../../components/fields/FormField';
import {
  contentLanguageOptions,
  toOptions,
} from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';

const CaseNoteFields = ({ form, isNew, textTool }) => {
  const { t } = useTranslation();
  return (
    <>
      {isNew && (
        <FormField
          form={form}
          name="type"
          as={ChoiceField}
          label={t('caseNotes.type')}
          options={toOptions(t, 'caseNoteTypes', caseNoteTypes)}
        />
      )}
      <Columns minWidth={150} gap="sm">
        <FormField
          form={form}
          name="serviceDate"
          as={DateField}
          label={t('terms.labels.serviceDate')}
        />
        <FormField
          form={form}
          name="language"
          as={SelectField}
          label={t('caseNotes.language')}
          options={contentLanguageOptions}
        />
      </Columns>
      <FormField
        form={form}
        name="body"
        label={t('caseNotes.body')}
        placeholder={t('caseNotes.bodyPlaceholder')}
        rows={10}
      />
      {textTool}
    </>
  );
};

export default CaseNoteFields;
