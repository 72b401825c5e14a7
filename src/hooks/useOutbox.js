import { useMemo, useSyncExternalStore } from 'react';
import { overlayRecords } from '../sync/overlayRecords';
import { useWorkspace } from './useWorkspace';

/** Returns the outbox's `{ pending, delivered }` items, and follows changes. */
export function useOutboxItems() {
  const { outbox } = useWorkspace();
  return useSyncExternalStore(outbox.subscribe, outbox.getSnapshot);
}

/**
 * Returns `records` with unsent writes laid over them. `deliveryMark` comes
 * with the read that they are from.
 */
export function useOverlaidRecords(
  recordType,
  records,
  deliveryMark = Infinity,
) {
  const outbox = useOutboxItems();
  return useMemo(
    () => overlayRecords(records ?? [], { outbox, recordType, deliveryMark }),
    [records, outbox, recordType, deliveryMark],
  );
}
