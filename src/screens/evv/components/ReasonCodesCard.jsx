import { useTranslation } from 'react-i18next';
import { reasonCodeSchema } from '../../../../rules/schemas/evv';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import CodeField from '../../../components/fields/CodeField';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import { toReasonCodeOptions } from '../../shifts/pickerOptions';
import CodeListField from './CodeListField';

const newEntry = { code: '', label: '' };
const describeEntry = ({ code, label }) => ({ title: label, subtitle: code });

const ReasonCodesCard = ({ form, kind }) => {
  const { t } = useTranslation();
  const reasonCodes = form.watch('reasonCodes');

  const renderFields = entryForm => (
    <>
      <FormField
        form={entryForm}
        name="code"
        as={CodeField}
        autoCapitalize="none"
        label={t('aggregator.codes.code')}
      />
      <FormField
        form={entryForm}
        name="label"
        label={t('aggregator.codes.label')}
      />
    </>
  );

  return (
    <Card title={t('aggregator.reasonCodes')} icon="clock-edit-outline">
      <AppText tone="neutral">{t('aggregator.reasonCodesHint')}</AppText>
      <FormField
        form={form}
        name="reasonCodes"
        as={CodeListField}
        title={t('terms.labels.reasonCode')}
        addLabel={t('aggregator.addReasonCode')}
        schema={reasonCodeSchema}
        newEntry={newEntry}
        describeEntry={describeEntry}
        renderFields={renderFields}
      />
      <FormField
        form={form}
        name="defaultReasonCode"
        as={SelectField}
        label={t('aggregator.defaultReason')}
        hint={t('aggregator.defaultReasonHint')}
        disabled={reasonCodes.length === 0}
        options={toReasonCodeOptions(reasonCodes)}
      />
      {kind === 'hhaexchange' && (
        <FormField
          form={form}
          name="actionCode"
          as={CodeField}
          autoCapitalize="none"
          label={t('aggregator.hhaexchange.actionCode')}
          hint={t('aggregator.hhaexchange.actionCodeHint')}
        />
      )}
    </Card>
  );
};

export default ReasonCodesCard;
