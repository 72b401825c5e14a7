import { useWorkspace } from './useWorkspace';

/** Returns `flushRecord(id)`, which rejects unless the server gets all its writes. */
export function useFlushRecord() {
  const { outbox } = useWorkspace();
  return async function flushRecord(recordId) {
    await outbox.flush();
    const { pending } = outbox.getSnapshot();
    const unsentItem = pending.find(item => item.recordId === recordId);
    if (unsentItem) {
      throw Object.assign(
        new Error('The record has unsent writes'),
        unsentItem.refusal ?? { code: 'unreachable' },
      );
    }
  };
}
