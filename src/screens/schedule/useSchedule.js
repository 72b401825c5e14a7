import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';
import { listDates, touchesRange } from '../../../rules/occurrences';
import { useScheduleQuery } from '../../api/scheduleApi';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnOccurrences } from './useOwnOccurrences';

/**
 * The query for `{ occurrences, dates, isPartial }` in a range. With no
 * `filters` they are the user's own, whose saved days also show offline;
 * `isPartial` then tells that other days are missing.
 */
export function useSchedule({ from, to }, filters) {
  const query = useScheduleQuery({ from, to, ...filters });
  const saved = useOwnOccurrences().data;
  const isOnline = useIsOnline();
  const items = query.data?.items;
  const usesSavedDays =
    !filters && saved && from <= saved.to && to >= saved.from;
  const hasFailed = Boolean(query.error) || !isOnline;

  const data = useMemo(() => {
    if (!usesSavedDays) {
      return items && { occurrences: items, dates: listDates(from, to) };
    }
    const dates = listDates(from, to);
    const savedDates = dates.filter(
      date => date >= saved.from && date <= saved.to,
    );
    const isPartial = !items && savedDates.length < dates.length;
    if (isPartial && !hasFailed) {
      return undefined;
    }
    const savedOccurrences = saved.occurrences.filter(each =>
      touchesRange(each, from, to),
    );
    const savedById = keyBy(savedOccurrences, 'id');
    const hasUnsentShift = ({ id }) =>
      savedById[id]?.shifts.some(shift => shift.syncState);
    return {
      occurrences:
        items?.map(item =>
          hasUnsentShift(item) ? savedById[item.id] : item,
        ) ?? savedOccurrences,
      dates: isPartial ? savedDates : dates,
      isPartial,
    };
  }, [items, saved, usesSavedDays, hasFailed, from, to]);
  return { ...query, data };
}
