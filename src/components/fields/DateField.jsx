import { useTranslation } from 'react-i18next';
import { getFormatter } from '../../../rules/formatter';
import { useDevice } from '../../device/useDevice';
import { inputTextStyle } from '../../styles/theme';
import IconButton from '../common/IconButton';
import FieldBox from './FieldBox';
import FieldFrame from './FieldFrame';

/** The value is `YYYY-MM-DD`, or with `mode="time"` `HH:mm`, or null. */
const DateField = ({
  label,
  hint,
  error,
  mode = 'date',
  isClearable,
  value,
  onChange,
}) => {
  const { t, i18n } = useTranslation();
  const { DateTimeInput } = useDevice();
  const format = getFormatter(i18n.language, 'UTC');
  const describeValue = () =>
    mode === 'date'
      ? format.toDate(value)
      : format.toTime(`2000-01-01T${value}Z`);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)}>
        <DateTimeInput
          mode={mode}
          label={label}
          value={value}
          onChange={onChange}
          displayText={value ? describeValue() : t('common.choose')}
          textStyle={inputTextStyle}
        />
        {isClearable && Boolean(value) && (
          <IconButton
            icon="close"
            label={t('common.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
};

export default DateField;
