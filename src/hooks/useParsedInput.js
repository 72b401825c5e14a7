import isEqual from 'lodash/isEqual';
import { useState } from 'react';

/**
 * Returns the `{ value, onChange }` of a control that edits `value` in another
 * form, such as a number as text. Half-typed input such as "1." stays as it is
 * while `parse(input)` equals `value`. Otherwise it becomes `format(value)`.
 */
export function useParsedInput({ value, onChange, parse, format }) {
  const [input, setInput] = useState(() => format(value));
  return {
    value: isEqual(parse(input), value) ? input : format(value),
    onChange(newInput) {
      setInput(newInput);
      onChange(parse(newInput));
    },
  };
}
