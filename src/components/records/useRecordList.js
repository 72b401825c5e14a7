import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useRecordPages } from '../../api/recordsApi';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOverlaidRecords } from '../../hooks/useOutbox';
import { usePreference } from '../../hooks/usePreference';
import { useProfile } from '../../hooks/useProfile';
import { useSearchText } from '../../hooks/useSearchText';
import { useDeviceRecords } from './useDeviceRecords';

/**
 * A list of `recordType` with its filters. The sort and the staff filter are
 * remembered, and apply from the first request. A route that gives a `status`
 * asks for all such records, so its staff filter starts empty and isn't remembered.
 */
export function useRecordList(recordType) {
  const { name, path } = recordType;
  const isOnline = useIsOnline();
  const { user } = useProfile();
  const search = useSearchText();
  const [sort, setSort] = usePreference(`${name}.sort`, 'serviceDate');
  const routeStatus = useRoute().params?.status ?? null;
  const [status, setStatus] = useState(routeStatus);
  const staffPreference = usePreference(`${name}.staff`, null);
  const staffState = useState(null);
  const [staff, setStaff] = routeStatus ? staffState : staffPreference;
  const params = {
    sort,
    staffId: staff?.id,
    status: status ?? undefined,
    q: search.q,
  };
  // A list opens at its top, so an earlier visit's later pages aren't read again.
  const query = useRecordPages(
    { path, ...params },
    { refetchCachedPages: false },
  );
  const deviceItems = useDeviceRecords(recordType, params);
  const isDeviceOnly = !isOnline && !query.data;

  const readItems = query.data?.items;
  const overlaidItems = useOverlaidRecords(
    name,
    readItems,
    query.data?.deliveryMark,
  );
  const showsUnsent = !search.q && !status && (!staff || staff.id === user.id);
  const items = showsUnsent
    ? overlaidItems
    : overlaidItems.filter(item => readItems?.some(({ id }) => id === item.id));

  return {
    query: isDeviceOnly ? { ...query, data: { items: deviceItems } } : query,
    items: isDeviceOnly ? deviceItems : items,
    isFiltered: Boolean(search.q || status || staff),
    filters: {
      search,
      sort,
      setSort,
      staff,
      setStaff,
      status,
      setStatus,
      isDeviceOnly,
    },
  };
}
