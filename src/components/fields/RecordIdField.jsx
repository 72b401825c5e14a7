import { useState } from 'react';
import RecordPicker from './RecordPicker';

/**
 * A `RecordPicker` whose value is an id, or with `isMultiple` a list of ids.
 * `initialText` names an id that wasn't picked here, such as a draft's.
 */
const RecordIdField = ({
  source,
  isMultiple,
  initialText = '…',
  value,
  onPick,
  onChange,
  ...props
}) => {
  const [textsById, setTextsById] = useState({});
  const ids = [value ?? []].flat();

  const pickRecord = record => {
    setTextsById({ ...textsById, [record.id]: source.getLabel(record) });
    onPick?.(record);
  };
  const changeSelection = selection =>
    onChange(
      isMultiple ? selection.map(({ id }) => id) : (selection?.id ?? null),
    );

  return (
    <RecordPicker
      {...props}
      source={source}
      isMultiple={isMultiple}
      text={ids.map(id => textsById[id] ?? initialText).join(', ')}
      value={ids.map(id => ({ id }))}
      onPick={pickRecord}
      onChange={changeSelection}
    />
  );
};

export default RecordIdField;
