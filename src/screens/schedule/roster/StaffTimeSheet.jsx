import { useTranslation } from 'react-i18next';
import { createStaffTimeFormSchema } from '../../../../rules/schemas/attendance';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Sheet from '../../../components/common/Sheet';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import { getNow } from '../../../hooks/useNow';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const StaffTimeSheet = ({ occurrence, onSave, onClose }) => {
  const { t } = useTranslation();
  const { staffTime, date, start, end } = occurrence;
  const clockOutAt = staffTime?.effectiveEnd ?? end;
  const form = useValidatedForm({
    schema: createStaffTimeFormSchema(getNow),
    defaultValues: {
      clockInAt: staffTime?.effectiveStart ?? start,
      clockOutAt: clockOutAt <= getNow() ? clockOutAt : null,
    },
  });
  const submit = form.createSubmitHandler(async times => {
    await onSave({ ...times, manual: true });
    onClose();
  });

  return (
    <Sheet
      title={t('staffTime.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <AppText tone="neutral">{t('staffTime.manualHint')}</AppText>
      <FormField
        form={form}
        name="clockInAt"
        as={DateTimeField}
        label={t('corrections.start')}
      />
      <FormField
        form={form}
        name="clockOutAt"
        as={DateTimeField}
        label={t('corrections.end')}
        hint={t('corrections.emptyEndHint')}
        defaultDate={date}
      />
    </Sheet>
  );
};

export default StaffTimeSheet;
