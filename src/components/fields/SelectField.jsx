import { useState } from 'react';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import OptionRow from './OptionRow';
import PickerTrigger from './PickerTrigger';

/** Picks one of `options`, `{ value, label, detail? }`. `emptyLabel` offers null. */
const SelectField = ({
  options,
  emptyLabel,
  value,
  onChange,
  ...triggerProps
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = emptyLabel
    ? [{ value: null, label: emptyLabel }, ...options]
    : options;
  const selectValue = newValue => {
    setIsOpen(false);
    onChange(newValue);
  };

  return (
    <>
      <PickerTrigger
        placeholder={emptyLabel}
        {...triggerProps}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={triggerProps.label} onClose={() => setIsOpen(false)}>
          <Stack role="radiogroup" aria-label={triggerProps.label} gap="xs">
            {allOptions.map(option => (
              <OptionRow
                key={String(option.value)}
                label={option.label}
                detail={option.detail}
                isSelected={option.value === (value ?? null)}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
};

export default SelectField;
