import { useController, useWatch } from 'react-hook-form';
import RecordPicker from '../../../components/fields/RecordPicker';

/**
 * A `RecordPicker` over two values of `form`: `<name>Id`, which is sent, and
 * `<name>Name`, which a restored draft shows.
 */
const NamedIdField = ({ form, name, source, label, onSelect }) => {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: `${name}Id` });
  const text = useWatch({ control, name: `${name}Name` });

  const selectRecord = record => {
    field.onChange(record.id);
    form.setValue(`${name}Name`, source.getLabel(record));
    form.clearErrors(field.name);
    onSelect?.(record);
  };

  return (
    <RecordPicker
      source={source}
      label={label}
      error={fieldState.error?.message}
      value={field.value && { id: field.value, name: text, displayName: text }}
      onChange={selectRecord}
    />
  );
};

export default NamedIdField;
