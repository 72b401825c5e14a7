import { useTranslation } from 'react-i18next';
import { incidentTypes, severities } from '../../../../rules/incidents';
import { deadlineRuleSchema } from '../../../../rules/schemas/incidents';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import DateField from '../../../components/fields/DateField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import { toOptions } from '../../../components/fields/options';
import { useRecordForm } from '../../../hooks/useRecordForm';

const emptyValues = {
  name: '',
  hours: null,
  nextWorkdayTime: null,
  countsFrom: 'discovery',
  severities: [],
  types: [],
};

const DeadlineRuleSheet = ({ rule, onClose }) => {
  const { t } = useTranslation();
  const { form, save } = useRecordForm({
    path: '/deadline-rules',
    record: rule,
    schema: deadlineRuleSchema,
    emptyValues,
    onSaved: onClose,
  });
  const getFieldProps = name => ({
    form,
    name,
    label: t(`deadlineRules.fields.${name}`),
  });
  const filterProps = {
    as: ChoiceField,
    isMultiple: true,
    hint: t('deadlineRules.filterHint'),
  };

  return (
    <Sheet
      title={t(rule.id ? 'deadlineRules.edit' : 'deadlineRules.add')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField {...getFieldProps('name')} />
      <FormField {...getFieldProps('hours')} as={NumberField} />
      <FormField
        {...getFieldProps('nextWorkdayTime')}
        as={DateField}
        mode="time"
        isClearable
        hint={t('deadlineRules.workdayHint')}
      />
      <FormField
        {...getFieldProps('countsFrom')}
        as={ChoiceField}
        options={toOptions(t, 'deadlineRules.origins', [
          'discovery',
          'occurrence',
        ])}
      />
      <FormField
        {...getFieldProps('severities')}
        {...filterProps}
        options={toOptions(t, 'incidentTerms.severities', severities)}
      />
      <FormField
        {...getFieldProps('types')}
        {...filterProps}
        options={toOptions(t, 'incidentTerms.types', incidentTypes)}
      />
    </Sheet>
  );
};

export default DeadlineRuleSheet;
