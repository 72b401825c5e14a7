import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/fields/TextField';

/** Edits a list of texts in `form`: one a line if `rows` is set, else with commas. */
const TextListField = ({ form, name, ...props }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [typedText, setTypedText] = useState('');
  const separator = props.rows ? '\n' : ',';
  const parseItems = text =>
    text
      .split(separator)
      .map(item => item.trim())
      .filter(Boolean);
  const joinItems = items => items.join(props.rows ? '\n' : ', ');
  const savedText = joinItems(field.value);

  const changeText = text => {
    setTypedText(text);
    field.onChange(parseItems(text));
    form.clearErrors(name);
  };

  return (
    <TextField
      label={t(`admin.fields.${name}`)}
      hint={t(`admin.hints.${name}`)}
      {...props}
      value={
        joinItems(parseItems(typedText)) === savedText ? typedText : savedText
      }
      onChange={changeText}
      error={[fieldState.error].flat().find(Boolean)?.message}
    />
  );
};

export default TextListField;
