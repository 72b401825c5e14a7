import { useEffect } from 'react';
import { useFieldData } from '../../../hooks/useFieldData';
import { useNotifier } from '../../../hooks/useNotifier';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useWorkspace } from '../../../hooks/useWorkspace';

/**
 * When two staff clock a client in at the same moment, the server refuses the
 * second. This drops that clock-in, unless more work has been recorded on it.
 */
export function useDuplicateArrivalCleanup() {
  const { outbox } = useWorkspace();
  const { pending } = useOutboxItems();
  const { refetch } = useFieldData();
  const { notifyError } = useNotifier();

  const listShiftItems = shiftId =>
    pending.filter(item =>
      [item.recordId, ...item.dependsOn].includes(shiftId),
    );
  const duplicate = pending.find(
    item =>
      item.refusal?.code === 'already_clocked_in' &&
      listShiftItems(item.recordId).every(
        each => each === item || each.batchField,
      ),
  );
  // Its location pings go first, so that none is sent for a shift that doesn't exist.
  const nextItemId = duplicate && listShiftItems(duplicate.recordId).at(-1).id;

  useEffect(() => {
    if (nextItemId) {
      outbox.discardItem(nextItemId).then(refetch).catch(notifyError);
    }
  }, [nextItemId, outbox, refetch, notifyError]);
}
