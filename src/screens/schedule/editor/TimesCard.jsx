import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addMinutes, countMinutes, toLocalDate } from '../../../../rules/time';
import Card from '../../../components/common/Card';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import RepeatField from './RepeatField';

const TimesCard = ({ form, showsRepeat }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { timezone } = useProfile().organization;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'start',
  });
  const start = field.value;

  /** The end follows the start, so that the duration stays. */
  function changeStart(newStart) {
    const end = form.getValues('end');
    if (start && end && newStart) {
      form.setValue('end', addMinutes(newStart, countMinutes(start, end)));
    }
    field.onChange(newStart);
    form.clearErrors('start');
  }

  return (
    <Card title={t('schedule.when')} icon="calendar-clock-outline">
      <DateTimeField
        label={t('schedule.start')}
        value={start}
        error={fieldState.error?.message}
        onChange={changeStart}
      />
      <FormField
        form={form}
        name="end"
        as={DateTimeField}
        label={t('schedule.end')}
      />
      {showsRepeat && (
        <FormField
          form={form}
          name="recurrence"
          as={RepeatField}
          startDate={start ? toLocalDate(start, timezone) : today}
        />
      )}
    </Card>
  );
};

export default TimesCard;
