import { useState } from 'react';
import { Platform } from 'react-native';
import TextField from './TextField';

// The iOS decimal pad has no minus key.
const signedKeyboardType = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const parseNumber = text => (text.trim() === '' ? null : Number(text));

/** The value is a number, null when empty, or NaN for a schema to refuse. */
const NumberField = ({ value = null, onChange, isSigned, ...props }) => {
  const [typedText, setTypedText] = useState('');
  const changeText = text => {
    setTypedText(text);
    onChange(parseNumber(text));
  };

  return (
    <TextField
      keyboardType={isSigned ? signedKeyboardType : 'decimal-pad'}
      {...props}
      value={
        Object.is(parseNumber(typedText), value)
          ? typedText
          : String(value ?? '')
      }
      onChange={changeText}
    />
  );
};

export default NumberField;
