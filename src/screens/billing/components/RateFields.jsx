import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import IconButton from '../../../components/common/IconButton';
import Section from '../../../components/common/Section';
import CodeField from '../../../components/fields/CodeField';
import DateField from '../../../components/fields/DateField';
import FieldFrame from '../../../components/fields/FieldFrame';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import MoneyField from './MoneyField';

export const blankRate = {
  startDate: null,
  cents: null,
  groupSize: 1,
  modifier: '',
};

/** Edits the list `rates` of `form`. */
const RateFields = ({ form }) => {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rates' });
  const { errors } = useFormState({ control });

  const renderRate = ({ id }, index) => {
    const title = t('payers.rateNumber', { number: index + 1 });
    const renderField = (name, Field) => (
      <FormField
        form={form}
        name={`rates.${index}.${name}`}
        as={Field}
        label={t(`payers.rateFields.${name}`)}
      />
    );
    return (
      <Card
        key={id}
        title={title}
        action={
          <IconButton
            icon="close"
            label={t('common.removeItem', { name: title })}
            onPress={() => remove(index)}
          />
        }
      >
        <Columns minWidth={150} gap="sm">
          {renderField('cents', MoneyField)}
          {renderField('startDate', DateField)}
        </Columns>
        <Columns minWidth={130} gap="sm">
          {renderField('groupSize', NumberField)}
          {renderField('modifier', CodeField)}
        </Columns>
      </Card>
    );
  };

  return (
    <Section title={t('payers.rates')}>
      <AppText variant="caption">{t('payers.ratesHint')}</AppText>
      {fields.map(renderRate)}
      <FieldFrame error={errors.rates?.message}>
        <Button
          variant="secondary"
          icon="plus"
          label={t('payers.addRate')}
          onPress={() => append(blankRate, { shouldFocus: false })}
        />
      </FieldFrame>
    </Section>
  );
};

export default RateFields;
