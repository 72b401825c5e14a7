import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { billingUnits } from '../../../rules/billing/units';
import {
  placesOfService,
  serviceTermsSchema,
} from '../../../rules/schemas/billingSetup';
import { useServiceTermsQuery } from '../../api/billingApi';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ResourceEditor from '../../components/editors/ResourceEditor';
import { withEditedRecord } from '../../components/editors/withEditedRecord';
import ChoiceField from '../../components/fields/ChoiceField';
import CodeField from '../../components/fields/CodeField';
import FormField from '../../components/fields/FormField';
import { toOptions } from '../../components/fields/options';
import { serviceSource } from '../../components/fields/pickerSources';
import RecordIdField from '../../components/fields/RecordIdField';
import SelectField from '../../components/fields/SelectField';
import { useDraftForm } from '../../hooks/useDraftForm';
import ModifiersField from './components/ModifiersField';
import RateFields, { blankRate } from './components/RateFields';

const ServiceTermsEditor = ({ record: terms, payerId }) => {
  const { t } = useTranslation();
  const emptyValues = {
    payerId,
    serviceId: null,
    serviceName: '',
    procedureCode: '',
    modifiers: [],
    unit: 'quarter_hour',
    placeOfService: placesOfService[0],
    rates: [blankRate],
  };
  const form = useDraftForm({
    draftKey: `serviceTerms:${terms?.id ?? payerId}`,
    schema: serviceTermsSchema,
    defaultValues: { ...emptyValues, ...pick(terms, Object.keys(emptyValues)) },
  });

  function adoptService({ name, code }) {
    form.setValue('serviceName', name);
    form.setValue('procedureCode', code);
  }

  return (
    <ResourceEditor
      title={terms?.serviceName ?? t('payers.addService')}
      subtitle={terms?.payerName}
      form={form}
      path="/service-terms"
      id={terms?.id}
      deleteTitle={t('payers.deleteServiceTitle')}
    >
      <Card>
        {!terms && (
          <FormField
            form={form}
            name="serviceId"
            as={RecordIdField}
            source={serviceSource}
            label={t('terms.labels.service')}
            initialText={form.getValues('serviceName')}
            onPick={adoptService}
          />
        )}
        <Columns minWidth={130} gap="sm">
          <FormField
            form={form}
            name="procedureCode"
            as={CodeField}
            label={t('payers.procedureCode')}
          />
          <FormField
            form={form}
            name="modifiers"
            as={ModifiersField}
            label={t('payers.modifiers')}
          />
        </Columns>
        <FormField
          form={form}
          name="unit"
          as={ChoiceField}
          label={t('payers.unit')}
          options={toOptions(t, 'payers.units', billingUnits)}
        />
        <FormField
          form={form}
          name="placeOfService"
          as={SelectField}
          label={t('payers.placeOfService')}
          options={placesOfService.map(value => ({
            value,
            label: `${t(`payers.places.${value}`)} (${value})`,
          }))}
        />
      </Card>
      <RateFields form={form} />
    </ResourceEditor>
  );
};

export default withEditedRecord(ServiceTermsEditor, useServiceTermsQuery);
