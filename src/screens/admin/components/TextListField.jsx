import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/fields/TextField';
import { useParsedInput } from '../../../hooks/useParsedInput';

/** Edits a list of texts in `form`: one a line if `rows` is set, else with commas. */
const TextListField = ({ form, name, ...props }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const separator = props.rows ? '\n' : ',';
  const parseItems = text =>
    text
      .split(separator)
      .map(item => item.trim())
      .filter(Boolean);
  const inputProps = useParsedInput({
    value: field.value,
    parse: parseItems,
    format: items => items.join(props.rows ? '\n' : ', '),
    onChange(items) {
      field.onChange(items);
      form.clearErrors(name);
    },
  });

  return (
    <TextField
      label={t(`admin.fields.${name}`)}
      hint={t(`admin.hints.${name}`)}
      {...props}
      {...inputProps}
      error={[fieldState.error].flat().find(Boolean)?.message}
    />
  );
};

export default TextListField;
