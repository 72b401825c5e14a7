import { useTranslation } from 'react-i18next';
import { useReasonCodesQuery } from '../../../api/evvApi';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import { toReasonCodeOptions } from '../pickerOptions';

/** Picks the form's `reasonCode`. Without an aggregator there are none to pick. */
const ReasonCodeField = ({ form }) => {
  const { t } = useTranslation();
  const reasonCodes = useReasonCodesQuery().data?.items ?? [];
  return (
    reasonCodes.length > 0 && (
      <FormField
        form={form}
        name="reasonCode"
        as={SelectField}
        label={t('terms.labels.reasonCode')}
        options={toReasonCodeOptions(reasonCodes)}
      />
    )
  );
};

export default ReasonCodeField;
