import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toInstant, toLocalDate, toLocalTime } from '../../../rules/time';
import { useProfile } from '../../hooks/useProfile';
import Columns from '../common/Columns';
import DateField from './DateField';
import FieldFrame from './FieldFrame';

/** The value is an instant, or null. It is picked in the organization's zone. */
const DateTimeField = ({
  label,
  hint,
  error,
  defaultDate = null,
  value = null,
  onChange,
}) => {
  const { t } = useTranslation();
  const { timezone } = useProfile().organization;
  const [typedParts, setTypedParts] = useState({
    date: defaultDate,
    time: null,
  });
  const joinParts = ({ date, time }) =>
    date && time ? toInstant(date, time, timezone) : null;
  // Half-typed parts stay as they are, until the value is changed from outside.
  const parts =
    joinParts(typedParts) === value
      ? typedParts
      : {
          date: value && toLocalDate(value, timezone),
          time: value && toLocalTime(value, timezone),
        };

  const changeParts = changes => {
    const newParts = { ...parts, ...changes };
    setTypedParts(newParts);
    onChange(joinParts(newParts));
  };

  return (
    <FieldFrame label={label} hidesLabel hint={hint} error={error}>
      <Columns minWidth={140} gap="sm">
        <DateField
          label={t('common.dateOf', { label })}
          value={parts.date}
          onChange={date => changeParts({ date })}
        />
        <DateField
          mode="time"
          label={t('common.timeOf', { label })}
          value={parts.time}
          onChange={time => changeParts({ time })}
        />
      </Columns>
    </FieldFrame>
  );
};

export default DateTimeField;
