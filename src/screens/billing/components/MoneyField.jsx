import { parseCents, toDollarText } from '../../../../rules/billing/money';
import TextField from '../../../components/fields/TextField';
import { useParsedInput } from '../../../hooks/useParsedInput';

/** The value is whole cents, typed as dollars. */
const MoneyField = ({ value, onChange, ...props }) => {
  const inputProps = useParsedInput({
    value,
    onChange,
    parse: parseCents,
    format: cents => (cents ? toDollarText(cents) : ''),
  });
  return (
    <TextField
      {...props}
      icon="currency-usd"
      keyboardType="decimal-pad"
      {...inputProps}
    />
  );
};

export default MoneyField;
