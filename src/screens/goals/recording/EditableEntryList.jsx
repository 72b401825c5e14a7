import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../hooks/useConfirmation';
import BehaviorDetailsSheet from './BehaviorDetailsSheet';
import EntryRow from './EntryRow';

/** `observations` comes from `useObservations`. The latest entry is first. */
const EditableEntryList = ({
  observations: { entries, updateEntry, removeEntry },
}) => {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const [editedEntry, setEditedEntry] = useState(null);

  // One tap restores a plain entry, so only typed text needs a question.
  const requestRemoval = entry =>
    entry.antecedent || entry.intervention
      ? askConfirmation({
          title: t('behaviors.removeTitle'),
          message: t('records.deleteMessage'),
          confirmLabel: t('common.remove'),
          isDestructive: true,
          onConfirm: () => removeEntry(entry),
        })
      : removeEntry(entry);

  return (
    <>
      {[...entries].reverse().map(entry => (
        <EntryRow
          key={entry.id}
          entry={entry}
          onEdit={
            entry.kind === 'behavior' ? () => setEditedEntry(entry) : undefined
          }
          onRemove={() => requestRemoval(entry)}
        />
      ))}
      {editedEntry && (
        <BehaviorDetailsSheet
          entry={editedEntry}
          onSave={edit => updateEntry(editedEntry, edit)}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
};

export default EditableEntryList;
