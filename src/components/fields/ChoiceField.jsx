import xor from 'lodash/xor';
import Row from '../common/Row';
import Chip from './Chip';
import FieldFrame from './FieldFrame';

/** Chips for a few `options`, `{ value, label, icon? }`. `isMultiple` takes a list. */
const ChoiceField = ({
  label,
  hint,
  error,
  options,
  isMultiple,
  value,
  onChange,
}) => (
  <FieldFrame label={label} hint={hint} error={error}>
    <Row wraps role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const isSelected = isMultiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            label={option.label}
            icon={isSelected ? 'check' : option.icon}
            isSelected={isSelected}
            onPress={() =>
              onChange(isMultiple ? xor(value, [option.value]) : option.value)
            }
          />
        );
      })}
    </Row>
  </FieldFrame>
);

export default ChoiceField;
