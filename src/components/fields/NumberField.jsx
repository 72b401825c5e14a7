import { useParsedInput } from '../../hooks/useParsedInput';
import TextField from './TextField';

// As the app prints it: "1,200". Any other comma may be a decimal mark.
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

function parseNumber(input) {
  const text = input.trim();
  if (GROUPED_NUMBER_PATTERN.test(text)) {
    return Number(text.replaceAll(',', ''));
  }
  return text === '' ? null : Number(text);
}

const formatNumber = number => String(number ?? '');

/** The value is a number, null when empty, or NaN for a schema to refuse. */
const NumberField = ({ value = null, onChange, ...props }) => {
  const inputProps = useParsedInput({
    value,
    onChange,
    parse: parseNumber,
    format: formatNumber,
  });

  return <TextField keyboardType="decimal-pad" {...props} {...inputProps} />;
};

export default NumberField;
