import { useTranslation } from 'react-i18next';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';

/** The fields of a `useStatedTimesForm`. */
const StatedTimeFields = ({ form, hasStart = true, endHint, reasonLabel }) => {
  const { t } = useTranslation();
  return (
    <>
      {hasStart && (
        <FormField
          form={form}
          name="clockInAt"
          as={DateTimeField}
          label={t('corrections.start')}
        />
      )}
      <FormField
        form={form}
        name="clockOutAt"
        as={DateTimeField}
        label={t('corrections.end')}
        hint={endHint}
      />
      <FormField
        form={form}
        name="reason"
        label={reasonLabel ?? t('corrections.reason')}
        rows={2}
      />
    </>
  );
};

export default StatedTimeFields;
