import { useTranslation } from 'react-i18next';
import Columns from '../../../components/common/Columns';
import FieldFrame from '../../../components/fields/FieldFrame';
import NumberField from '../../../components/fields/NumberField';
import { useParsedInput } from '../../../hooks/useParsedInput';

const splitMinutes = total => ({
  hours: Math.floor(total / 60) || null,
  minutes: total % 60 || null,
});

const joinMinutes = ({ hours, minutes }) =>
  hours === null && minutes === null ? null : Math.round(hours * 60 + minutes);

/** The value is a count of minutes, typed as hours and minutes. */
const DurationField = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const { value: parts, onChange: changeParts } = useParsedInput({
    value,
    onChange,
    parse: joinMinutes,
    format: splitMinutes,
  });

  return (
    <FieldFrame error={error}>
      <Columns minWidth={110} gap="sm">
        {['hours', 'minutes'].map(name => (
          <NumberField
            key={name}
            label={t(`timesheets.${name}`)}
            placeholder="0"
            value={parts[name]}
            onChange={number => changeParts({ ...parts, [name]: number })}
          />
        ))}
      </Columns>
    </FieldFrame>
  );
};

export default DurationField;
