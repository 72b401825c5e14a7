import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { matchesSearch } from '../../../rules/searchText';
import { useFieldData } from '../../hooks/useFieldData';
import { useOverlaidRecords } from '../../hooks/useOutbox';
import { useProfile } from '../../hooks/useProfile';

const matchesStatus = (record, status) =>
  status === 'rejected'
    ? Boolean(record.returnReason)
    : record.status === status;

/** Returns the user's drafts and what they wrote on this device, as `params` select. */
export function useDeviceRecords({ name, listName }, params) {
  const { sort, staffId, status, q } = params;
  const { user } = useProfile();
  const { data: fieldData } = useFieldData();
  const drafts = useOverlaidRecords(
    name,
    fieldData?.[listName],
    fieldData?.deliveryMark,
  );
  const writtenRecords = useOverlaidRecords(name, null, 0);
  const records = unionBy(drafts, writtenRecords, 'id').filter(
    record =>
      (!staffId || staffId === user.id) &&
      (!status || matchesStatus(record, status)) &&
      matchesSearch(record.clientName, q),
  );
  return orderBy(records, sort, 'desc');
}
