import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import FieldFrame from '../../../components/fields/FieldFrame';
import CodeEntrySheet from './CodeEntrySheet';

/**
 * A list whose entries are edited in a sheet. `describeEntry(entry)` returns a
 * row's `{ title, subtitle }`, and `renderFields(form)` the sheet's fields.
 */
const CodeListField = ({
  addLabel,
  newEntry,
  describeEntry,
  error,
  value,
  onChange,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState(null);

  const saveEntry = entry => {
    const entries = [...value];
    entries[editedIndex] = entry;
    onChange(entries);
    setEditedIndex(null);
  };

  const renderEntry = (entry, index) => {
    const { title, subtitle } = describeEntry(entry);
    return (
      <ListRow
        key={index}
        isPlain
        title={title}
        subtitle={subtitle}
        onPress={() => setEditedIndex(index)}
        action={
          <IconButton
            icon="trash-can-outline"
            label={t('common.removeItem', { name: title })}
            onPress={() => onChange(value.filter(each => each !== entry))}
          />
        }
      >
        {!sheetProps.schema.safeParse(entry).success && (
          <StatusPill tone="bad" label={t('aggregator.incomplete')} />
        )}
      </ListRow>
    );
  };

  return (
    <FieldFrame error={error}>
      {value.map(renderEntry)}
      <Button
        variant="secondary"
        icon="plus"
        label={addLabel}
        onPress={() => setEditedIndex(value.length)}
      />
      {editedIndex !== null && (
        <CodeEntrySheet
          {...sheetProps}
          entry={value[editedIndex] ?? newEntry}
          onSave={saveEntry}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldFrame>
  );
};

export default CodeListField;
