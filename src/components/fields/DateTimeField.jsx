import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dateSchema, instantSchema } from '../../../rules/schemas/common';
import { toInstant, toLocalDate, toLocalTime } from '../../../rules/time';
import { useProfile } from '../../hooks/useProfile';
import Button from '../common/Button';
import Columns from '../common/Columns';
import DateField from './DateField';
import FieldFrame from './FieldFrame';

function splitValue(value, timezone) {
  if (instantSchema.safeParse(value).success) {
    return {
      date: toLocalDate(value, timezone),
      time: toLocalTime(value, timezone),
    };
  }
  return dateSchema.safeParse(value).success
    ? { date: value, time: null }
    : { date: null, time: value };
}

/**
 * The value is an instant, picked in the organization's zone. While one part is
 * missing it is null, or with `keepsPartialValue` the other part, so that an
 * optional field fails validation and isn't saved as empty.
 */
const DateTimeField = ({
  label,
  hint,
  error,
  defaultDate = null,
  keepsPartialValue,
  value = null,
  onChange,
}) => {
  const { t } = useTranslation();
  const { timezone } = useProfile().organization;
  const [typedParts, setTypedParts] = useState({
    date: defaultDate,
    time: null,
  });
  function joinParts({ date, time }) {
    if (date && time) {
      return toInstant(date, time, timezone);
    }
    return keepsPartialValue ? (date ?? time) : null;
  }
  // Half-typed parts stay as they are, until the value is changed from outside.
  const parts =
    joinParts(typedParts) === value ? typedParts : splitValue(value, timezone);
  const isPartial = Boolean(parts.date) !== Boolean(parts.time);

  const changeParts = changes => {
    const newParts = { ...parts, ...changes };
    setTypedParts(newParts);
    onChange(joinParts(newParts));
  };

  const dateLabel = t('common.dateOf', { label });
  const timeLabel = t('common.timeOf', { label });
  const getPartProps = name => ({
    value: parts[name],
    error: error && isPartial && !parts[name] ? t('validation.required') : null,
    onChange: part => changeParts({ [name]: part }),
  });

  return (
    <FieldFrame
      label={label}
      hidesLabel
      hint={hint}
      error={isPartial ? null : error}
    >
      <Columns minWidth={140} gap="sm">
        <DateField label={dateLabel} {...getPartProps('date')} />
        <DateField mode="time" label={timeLabel} {...getPartProps('time')} />
      </Columns>
      {keepsPartialValue && isPartial && Boolean(error) && (
        <Button
          variant="text"
          label={t('common.clear', {
            label: parts.date ? dateLabel : timeLabel,
          })}
          onPress={() => changeParts({ date: null, time: null })}
        />
      )}
    </FieldFrame>
  );
};

export default DateTimeField;
