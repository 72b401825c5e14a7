import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { authorizationSchema } from '../../../rules/schemas/billing';
import { useAuthorizationQuery, usePayerPages } from '../../api/billingApi';
import { useClientQuery } from '../../api/directoryApi';
import { useRecordQuery } from '../../api/recordsApi';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FactList from '../../components/common/FactList';
import PeriodFields from '../../components/editors/PeriodFields';
import ResourceEditor from '../../components/editors/ResourceEditor';
import { withEditedRecord } from '../../components/editors/withEditedRecord';
import CodeField from '../../components/fields/CodeField';
import FormField from '../../components/fields/FormField';
import NumberField from '../../components/fields/NumberField';
import { serviceSource } from '../../components/fields/pickerSources';
import RecordIdField from '../../components/fields/RecordIdField';
import { useDraftForm } from '../../hooks/useDraftForm';
import UsageBar from './components/UsageBar';
import { billingClientSource, payerSource } from './pickerSources';

const emptyValues = {
  clientId: null,
  clientName: '',
  serviceId: null,
  serviceName: '',
  payerId: null,
  payerName: '',
  number: '',
  startDate: null,
  endDate: null,
  units: null,
};

const parties = [
  {
    name: 'client',
    source: billingClientSource,
    labelKey: 'terms.labels.client',
  },
  { name: 'service', source: serviceSource, labelKey: 'terms.labels.service' },
  { name: 'payer', source: payerSource, labelKey: 'payers.one' },
];

/** A new authorization starts from the client `clientId`, or the visit `shiftId`. */
const AuthorizationEditor = ({ record, clientId, shiftId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payers = usePayerPages().data?.items;
  const { data: client } = useClientQuery(clientId, { skip: !clientId });
  const { data: shift } = useRecordQuery(
    { path: '/shifts', id: shiftId },
    { skip: !shiftId },
  );
  const form = useDraftForm({
    draftKey: `authorization:${record?.id ?? clientId ?? shiftId ?? 'new'}`,
    schema: authorizationSchema,
    defaultValues: {
      ...emptyValues,
      ...(payers?.length === 1 && {
        payerId: payers[0].id,
        payerName: payers[0].name,
      }),
      ...(client && { clientId, clientName: client.displayName }),
      ...pick(record ?? shift, Object.keys(emptyValues)),
    },
  });

  return (
    <ResourceEditor
      title={record ? t('authorizations.one') : t('authorizations.add')}
      form={form}
      path="/authorizations"
      id={record?.id}
      deleteTitle={t('authorizations.deleteTitle')}
    >
      {payers?.length === 0 && (
        <Banner message={t('authorizations.needsPayer')}>
          <Button
            variant="secondary"
            label={t('payers.add')}
            onPress={() => navigation.navigate('PayerEditor')}
          />
        </Banner>
      )}
      <Card>
        {record ? (
          <>
            <FactList
              facts={parties.map(({ name, labelKey }) => ({
                label: t(labelKey),
                value: record[`${name}Name`],
              }))}
            />
            <UsageBar authorization={record} />
          </>
        ) : (
          parties.map(({ name, source, labelKey }) => (
            <FormField
              key={name}
              form={form}
              name={`${name}Id`}
              as={RecordIdField}
              source={source}
              label={t(labelKey)}
              initialText={form.watch(`${name}Name`)}
              onPick={party =>
                form.setValue(`${name}Name`, source.getLabel(party))
              }
            />
          ))
        )}
      </Card>
      <Card>
        <FormField
          form={form}
          name="number"
          as={CodeField}
          label={t('authorizations.fields.number')}
        />
        <PeriodFields form={form} startName="startDate" endName="endDate" />
        <FormField
          form={form}
          name="units"
          as={NumberField}
          keyboardType="number-pad"
          label={t('authorizations.fields.units')}
          hint={t('authorizations.unitsHint')}
        />
      </Card>
    </ResourceEditor>
  );
};

export default withEditedRecord(AuthorizationEditor, useAuthorizationQuery);
