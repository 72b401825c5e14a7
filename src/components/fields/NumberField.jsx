import { Platform } from 'react-native';
import { useParsedInput } from '../../hooks/useParsedInput';
import TextField from './TextField';

// The iOS decimal pad has no minus key.
const signedKeyboardType = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const parseNumber = text => (text.trim() === '' ? null : Number(text));
const formatNumber = number => String(number ?? '');

/** The value is a number, null when empty, or NaN for a schema to refuse. */
const NumberField = ({ value = null, onChange, isSigned, ...props }) => {
  const inputProps = useParsedInput({
    value,
    onChange,
    parse: parseNumber,
    format: formatNumber,
  });

  return (
    <TextField
      keyboardType={isSigned ? signedKeyboardType : 'decimal-pad'}
      {...props}
      {...inputProps}
    />
  );
};

export default NumberField;
