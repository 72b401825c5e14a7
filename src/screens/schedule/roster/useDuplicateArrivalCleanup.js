import { useEffect } from 'react';
import { useFieldData } from '../../../hooks/useFieldData';
import { useNotifier } from '../../../hooks/useNotifier';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** Returns the first refused duplicate with its pings, if nothing else depends on it. */
function findDuplicateItems(pendingItems) {
  const listDependents = ({ id, recordId }) =>
    pendingItems.filter(
      item =>
        item.id !== id && [item.recordId, ...item.dependsOn].includes(recordId),
    );
  const clockIn = pendingItems.find(
    item =>
      item.refusal?.code === 'already_clocked_in' &&
      listDependents(item).every(dependent => dependent.batchField === 'pings'),
  );
  return clockIn ? [clockIn, ...listDependents(clockIn)] : [];
}

/**
 * When two staff clock a client in at the same moment, the server refuses the
 * second. This drops that clock-in, so that the roster shows the coworker's shift.
 */
export function useDuplicateArrivalCleanup() {
  const { outbox } = useWorkspace();
  const { refetch } = useFieldData();
  const { notifyError } = useNotifier();
  const clockInId = findDuplicateItems(useOutboxItems().pending)[0]?.id;

  useEffect(() => {
    if (clockInId) {
      const items = findDuplicateItems(outbox.getSnapshot().pending);
      outbox.discardItems(items).then(refetch).catch(notifyError);
    }
  }, [clockInId, outbox, refetch, notifyError]);
}
