import { useState } from 'react';
import RecordPicker from '../../../components/fields/RecordPicker';

/** A `RecordPicker` for a form that holds ids. It starts at `initialSelection`. */
const IdPicker = ({ initialSelection, onChange, ...props }) => {
  const [selection, setSelection] = useState(initialSelection);
  const changeSelection = newSelection => {
    setSelection(newSelection);
    onChange(
      props.isMultiple
        ? newSelection.map(record => record.id)
        : newSelection.id,
    );
  };
  return (
    <RecordPicker {...props} value={selection} onChange={changeSelection} />
  );
};

export default IdPicker;
