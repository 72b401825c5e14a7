import { useMemo } from 'react';
import { isWithdrawn } from '../api/api';
import { useRecordQuery } from '../api/recordsApi';
import { useIsOnline } from './useIsOnline';
import { useOutboxItems, useOverlaidRecords } from './useOutbox';

/**
 * The query for one record of `recordType` (`{ name, path }`), with unsent
 * writes laid over it. `fallback` is the field data's copy. It shows until the
 * read arrives, and offline it wins over a saved read, which may be much older.
 */
export function useRecord({ name, path }, id, { fallback } = {}) {
  const { pending } = useOutboxItems();
  const isUnsent = pending.some(item => item.isCreate && item.recordId === id);
  const query = useRecordQuery({ path, id }, { skip: !id || isUnsent });
  const isOnline = useIsOnline();
  const { data } = query;
  const record = useMemo(
    () =>
      fallback && !(isOnline && data)
        ? { ...data, deliveryMark: Infinity, ...fallback }
        : data,
    [data, fallback, isOnline],
  );
  const records = useMemo(() => (record ? [record] : []), [record]);
  const deliveryMark =
    record || isWithdrawn(query.error) ? record?.deliveryMark : 0;
  const overlaid = useOverlaidRecords(name, records, deliveryMark);
  return { ...query, data: overlaid.find(each => each.id === id) };
}
