import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Columns from '../../../components/common/Columns';
import FieldFrame from '../../../components/fields/FieldFrame';
import NumberField from '../../../components/fields/NumberField';

const splitMinutes = total => ({
  hours: Math.floor(total / 60) || null,
  minutes: total % 60 || null,
});

const joinMinutes = ({ hours, minutes }) =>
  hours === null && minutes === null ? null : Math.round(hours * 60 + minutes);

/** The value is a count of minutes, typed as hours and minutes. */
const DurationField = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const [typedParts, setTypedParts] = useState(() => splitMinutes(value));
  const parts = Object.is(joinMinutes(typedParts), value)
    ? typedParts
    : splitMinutes(value);

  const changePart = (name, number) => {
    const newParts = { ...parts, [name]: number };
    setTypedParts(newParts);
    onChange(joinMinutes(newParts));
  };

  return (
    <FieldFrame error={error}>
      <Columns minWidth={110} gap="sm">
        {['hours', 'minutes'].map(name => (
          <NumberField
            key={name}
            label={t(`timesheets.${name}`)}
            placeholder="0"
            value={parts[name]}
            onChange={number => changePart(name, number)}
          />
        ))}
      </Columns>
    </FieldFrame>
  );
};

export default DurationField;
