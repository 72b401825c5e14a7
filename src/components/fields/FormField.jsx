import { useController } from 'react-hook-form';
import TextField from './TextField';

/**
 * Binds a field component to the value `name` of `form`. Every field component
 * takes `label`, `value`, `onChange(value)` and `error`.
 */
const FormField = ({ form, name, as: Field = TextField, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const changeValue = value => {
    field.onChange(value);
    if (fieldState.error) {
      form.clearErrors(name);
    }
  };
  return (
    <Field
      {...props}
      value={field.value}
      onChange={changeValue}
      error={fieldState.error?.message}
    />
  );
};

export default FormField;
