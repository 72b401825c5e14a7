import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import CodeField from '../../../components/fields/CodeField';

const parseModifiers = text => text.split(/[\s,]+/).filter(Boolean);

/** The value is a list of codes, typed with spaces between them. */
const ModifiersField = ({ value, onChange, ...props }) => {
  const [typedText, setTypedText] = useState('');
  const changeText = text => {
    setTypedText(text);
    onChange(parseModifiers(text));
  };
  return (
    <CodeField
      {...props}
      value={
        isEqual(parseModifiers(typedText), value) ? typedText : value.join(' ')
      }
      onChange={changeText}
    />
  );
};

export default ModifiersField;
