import xorBy from 'lodash/xorBy';
import { useState } from 'react';
import PickerTrigger from './PickerTrigger';
import RecordPickerSheet from './RecordPickerSheet';

/**
 * An incremental picker over a `source` of `pickerSources.js`. The value is the
 * picked record, or with `isMultiple` a list of them. `emptyLabel` offers null.
 * `onPick(record)` gets each tapped record, before `onChange`.
 */
const RecordPicker = ({
  source,
  filters,
  emptyLabel,
  isMultiple,
  value,
  onPick,
  onChange,
  text,
  ...triggerProps
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedRecords = [value ?? []].flat();

  const selectRecord = record => {
    setIsOpen(Boolean(isMultiple));
    if (record) {
      onPick?.(record);
    }
    onChange(isMultiple ? xorBy(selectedRecords, [record], 'id') : record);
  };

  return (
    <>
      <PickerTrigger
        icon={source.icon}
        placeholder={emptyLabel}
        text={text ?? selectedRecords.map(source.getLabel).join(', ')}
        {...triggerProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPickerSheet
          title={triggerProps.label}
          source={source}
          filters={filters}
          selectedRecords={selectedRecords}
          emptyLabel={emptyLabel}
          isMultiple={isMultiple}
          onSelect={selectRecord}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default RecordPicker;
