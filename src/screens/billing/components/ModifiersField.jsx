import CodeField from '../../../components/fields/CodeField';
import { useParsedInput } from '../../../hooks/useParsedInput';

const parseModifiers = text => text.split(/[\s,]+/).filter(Boolean);

/** The value is a list of codes, typed with spaces between them. */
const ModifiersField = ({ value, onChange, ...props }) => {
  const inputProps = useParsedInput({
    value,
    onChange,
    parse: parseModifiers,
    format: codes => codes.join(' '),
  });
  return <CodeField {...props} {...inputProps} />;
};

export default ModifiersField;
