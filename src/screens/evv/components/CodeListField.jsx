import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import StatusPill from '../../../components/common/StatusPill';
import { useListEditor } from '../../../components/editors/useListEditor';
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
  ...entryFormProps
}) => {
  const { t } = useTranslation();
  const { editItem, editNewItem, sheetProps } = useListEditor(value, onChange);

  const renderEntry = (entry, index) => {
    const { title, subtitle } = describeEntry(entry);
    return (
      <ListRow
        key={index}
        isPlain
        title={title}
        subtitle={subtitle}
        onPress={() => editItem(index)}
      >
        {!entryFormProps.schema.safeParse(entry).success && (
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
        onPress={() => editNewItem(newEntry)}
      />
      {sheetProps && <CodeEntrySheet {...entryFormProps} {...sheetProps} />}
    </FieldFrame>
  );
};

export default CodeListField;
