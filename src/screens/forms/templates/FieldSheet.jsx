import { useTranslation } from 'react-i18next';
import { fillers, prefillSources } from '../../../../rules/forms';
import { fieldSchema } from '../../../../rules/schemas/forms';
import ItemSheet from '../../../components/editors/ItemSheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import FormField from '../../../components/fields/FormField';
import { toOptions } from '../../../components/fields/options';
import SelectField from '../../../components/fields/SelectField';
import SwitchField from '../../../components/fields/SwitchField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const FieldSheet = ({ item: field, ...sheetProps }) => {
  const { t } = useTranslation();
  const form = useValidatedForm({ schema: fieldSchema, defaultValues: field });
  const { type } = field;

  return (
    <ItemSheet
      title={t(`templates.fieldTypes.${type}`)}
      form={form}
      {...sheetProps}
    >
      {type === 'paragraph' ? (
        <FormField
          form={form}
          name="label"
          label={t('templates.wording')}
          rows={8}
          autoFocus={!field.label}
        />
      ) : (
        <>
          <FormField
            form={form}
            name="label"
            label={t('templates.label')}
            rows={2}
            autoFocus={!field.label}
          />
          <FormField
            form={form}
            name="filledBy"
            as={ChoiceField}
            label={t('templates.filledBy')}
            options={toOptions(t, 'templates.fillers', fillers)}
          />
          <FormField
            form={form}
            name="required"
            as={SwitchField}
            label={t('templates.required')}
          />
        </>
      )}
      {type === 'text' && (
        <FormField
          form={form}
          name="multiline"
          as={SwitchField}
          label={t('templates.multiline')}
        />
      )}
      {type in prefillSources && (
        <FormField
          form={form}
          name="prefill"
          as={SelectField}
          label={t('templates.prefill')}
          emptyLabel={t('templates.noPrefill')}
          options={toOptions(
            t,
            'templates.prefillSources',
            prefillSources[type],
          )}
        />
      )}
    </ItemSheet>
  );
};

export default FieldSheet;
