import keyBy from 'lodash/keyBy';
import { useTranslation } from 'react-i18next';
import { serviceCodesSchemas } from '../../../../rules/schemas/evv';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import CodeField from '../../../components/fields/CodeField';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import { joinLines, joinText } from '../../../utils/joinText';
import { toServiceOptions } from '../../shifts/pickerOptions';
import {
  differsFromBilling,
  formatCodes,
  getInitialCodes,
} from '../billingCodes';
import CodeListField from './CodeListField';

const commonFields = ['procedureCode', 'modifiers', 'programCode'];
const fieldsByKind = {
  sandata: ['payerId', 'payerProgram', ...commonFields],
  hhaexchange: ['payerId', ...commonFields],
};

const ServiceCodesCard = ({ form, kind, services }) => {
  const { t } = useTranslation();
  const entries = form.watch('serviceCodes');
  const servicesById = keyBy(services, 'id');
  const mismatchedServices = services.filter(service =>
    entries.some(
      entry =>
        entry.serviceId === service.id && differsFromBilling(entry, service),
    ),
  );
  const uncodedServices = services.filter(
    ({ id, active, evvRequired }) =>
      active && evvRequired && entries.every(entry => entry.serviceId !== id),
  );
  // Most services share a payer, so a new entry starts from the last one.
  const newEntry = {
    ...entries.at(-1),
    ...getInitialCodes(uncodedServices[0]),
  };

  const describeEntry = entry => ({
    title: joinText(servicesById[entry.serviceId]?.name, entry.programCode),
    subtitle: joinText(entry.payerId, entry.payerProgram, formatCodes(entry)),
  });

  const renderFields = entryForm => (
    <>
      <SelectField
        label={t('terms.labels.service')}
        options={toServiceOptions(services)}
        error={entryForm.formState.errors.serviceId?.message}
        value={entryForm.watch('serviceId')}
        onChange={serviceId => {
          const values = getInitialCodes(servicesById[serviceId]);
          for (const [name, value] of Object.entries(values)) {
            entryForm.setValue(name, value, { shouldDirty: true });
          }
        }}
      />
      {fieldsByKind[kind].map(name => (
        <FormField
          key={name}
          form={entryForm}
          name={name}
          as={CodeField}
          autoCapitalize="none"
          label={t(`aggregator.codes.${name}`)}
        />
      ))}
    </>
  );

  return (
    <Card title={t('aggregator.serviceCodes')} icon="hand-heart-outline">
      <AppText tone="neutral">{t('aggregator.serviceCodesHint')}</AppText>
      <FormField
        form={form}
        name="serviceCodes"
        as={CodeListField}
        title={t('aggregator.serviceCodes')}
        addLabel={t('aggregator.addServiceCodes')}
        schema={serviceCodesSchemas[kind]}
        newEntry={newEntry}
        describeEntry={describeEntry}
        renderFields={renderFields}
      />
      {uncodedServices.length > 0 && (
        <Banner
          tone="caution"
          title={t('aggregator.uncoded')}
          message={uncodedServices.map(({ name }) => name).join(', ')}
        />
      )}
      {mismatchedServices.length > 0 && (
        <Banner
          tone="caution"
          title={t('aggregator.mismatch')}
          message={joinLines(
            ...mismatchedServices.map(({ name, billingCodes }) =>
              t('aggregator.billedAs', {
                name,
                codes: billingCodes.map(formatCodes).join(', '),
              }),
            ),
          )}
        />
      )}
    </Card>
  );
};

export default ServiceCodesCard;
