import { useState } from 'react';
import { parseCents, toDollarText } from '../../../../rules/billing/money';
import TextField from '../../../components/fields/TextField';

/** The value is whole cents, typed as dollars. */
const MoneyField = ({ value, onChange, ...props }) => {
  const [typedText, setTypedText] = useState('');
  const storedText = value ? toDollarText(value) : '';
  return (
    <TextField
      {...props}
      icon="currency-usd"
      keyboardType="decimal-pad"
      value={Object.is(parseCents(typedText), value) ? typedText : storedText}
      onChange={text => {
        setTypedText(text);
        onChange(parseCents(text));
      }}
    />
  );
};

export default MoneyField;
