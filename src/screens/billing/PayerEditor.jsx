import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { roundingRules } from '../../../rules/billing/units';
import {
  payerDefaults,
  payerIdFields,
  payerSchema,
} from '../../../rules/schemas/billingSetup';
import { usePayerQuery } from '../../api/billingApi';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ResourceEditor from '../../components/editors/ResourceEditor';
import { withEditedRecord } from '../../components/editors/withEditedRecord';
import CodeField from '../../components/fields/CodeField';
import FormField from '../../components/fields/FormField';
import SelectField from '../../components/fields/SelectField';
import SwitchField from '../../components/fields/SwitchField';
import { useDraftForm } from '../../hooks/useDraftForm';

const emptyValues = { name: '', ...payerDefaults };

const PayerEditor = ({ record: payer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm({
    draftKey: `payer:${payer?.id ?? 'new'}`,
    schema: payerSchema,
    defaultValues: { ...emptyValues, ...pick(payer, Object.keys(emptyValues)) },
  });

  const renderSwitch = name => (
    <FormField
      form={form}
      name={name}
      as={SwitchField}
      label={t(`payers.${name}`)}
      hint={t(`payers.hints.${name}`)}
    />
  );

  return (
    <ResourceEditor
      title={payer ? t('payers.edit') : t('payers.add')}
      form={form}
      path="/payers"
      id={payer?.id}
      deleteTitle={t('payers.deleteTitle')}
      onCreated={({ id }) => navigation.replace('Payer', { id })}
      onDeleted={() => navigation.popTo('Payers')}
    >
      <Card>
        <FormField form={form} name="name" label={t('payers.name')} />
        <FormField
          form={form}
          name="rounding"
          as={SelectField}
          label={t('payers.rounding')}
          options={roundingRules.map(value => ({
            value,
            label: t(`payers.roundings.${value}`),
            detail: t(`payers.roundingHints.${value}`),
          }))}
        />
        {renderSwitch('requiresAuthorization')}
        {renderSwitch('requiresEvv')}
      </Card>
      <Card>
        {renderSwitch('electronicClaims')}
        {form.watch('electronicClaims') && (
          <Columns minWidth={180}>
            {payerIdFields.map(name => (
              <FormField
                key={name}
                form={form}
                name={name}
                as={CodeField}
                label={t(`payers.${name}`)}
              />
            ))}
          </Columns>
        )}
      </Card>
    </ResourceEditor>
  );
};

export default withEditedRecord(PayerEditor, usePayerQuery);
