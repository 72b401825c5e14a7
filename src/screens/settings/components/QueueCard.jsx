import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { invalidateServerData } from '../../../api/api';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { useNotifier } from '../../../hooks/useNotifier';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { listQueueEntries } from '../../../sync/queueEntries';
import QueueEntryRow from './QueueEntryRow';
import QueueSummary from './QueueSummary';
import RefusalSheet from './RefusalSheet';

const COLLAPSED_ROW_COUNT = 6;

const QueueCard = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifySuccess } = useNotifier();
  const { http, outbox } = useWorkspace();
  const { pending } = useOutboxItems();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const [openEntryId, setOpenEntryId] = useState(null);
  const entries = useMemo(() => listQueueEntries(pending), [pending]);
  const openEntry = entries.find(
    ({ id, state }) => id === openEntryId && state === 'refused',
  );

  async function syncNow() {
    const { error } = await outbox.flush();
    if (error) {
      throw error;
    }
    // An empty queue sends nothing, which says nothing about the connection.
    await http.request({ url: '/health' });
    dispatch(invalidateServerData());
    if (outbox.getSnapshot().pending.length === 0) {
      notifySuccess(t('queue.synced'));
    }
  }

  return (
    <Card title={t('queue.title')} icon="cloud-sync-outline">
      <QueueSummary entries={entries} />
      {sortBy(entries, entry => entry.state !== 'refused')
        .slice(0, rowLimit)
        .map(entry => (
          <QueueEntryRow
            key={entry.id}
            entry={entry}
            onOpen={() => setOpenEntryId(entry.id)}
          />
        ))}
      {entries.length > rowLimit && (
        <Button
          variant="text"
          label={t('common.seeAll')}
          onPress={() => setRowLimit(Infinity)}
        />
      )}
      <Button icon="sync" label={t('queue.syncNow')} onPress={syncNow} />
      {openEntry && (
        <RefusalSheet
          entry={openEntry}
          entries={entries}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </Card>
  );
};

export default QueueCard;
