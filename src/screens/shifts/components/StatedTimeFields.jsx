import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../../../rules/time';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import { useProfile } from '../../../hooks/useProfile';

/** The fields of a `useStatedTimesForm`. */
const StatedTimeFields = ({ form, hasStart = true, endHint, reasonLabel }) => {
  const { t } = useTranslation();
  const { timezone } = useProfile().organization;
  const start = form.getValues('clockInAt');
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
        defaultDate={start && toLocalDate(start, timezone)}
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
