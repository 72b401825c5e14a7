import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useMemo } from 'react';
import { getOccurrenceStatus } from '../../../rules/occurrences';
import { isCancelled } from '../../../rules/shiftReview';
import { useFieldData } from '../../hooks/useFieldData';
import { useNow } from '../../hooks/useNow';
import { useOverlaidRecords } from '../../hooks/useOutbox';
import { isShiftOfOccurrence } from '../shifts/visitPlans';
import { getAbsenceId } from './roster/rosterWrites';

function overlayOccurrence(
  occurrence,
  { ownShifts, marks, departures, staffTimes, now },
) {
  const shifts = unionBy(
    ownShifts.filter(
      shift => isShiftOfOccurrence(shift, occurrence) && !isCancelled(shift),
    ),
    occurrence.shifts,
    'id',
  ).map(shift => ({
    ...shift,
    ...departures.find(({ id }) => id === shift.id),
  }));
  const absentClientIds = occurrence.clientIds.filter(
    clientId =>
      marks.find(({ id }) => id === getAbsenceId(occurrence, clientId))
        ?.absent ?? occurrence.absentClientIds.includes(clientId),
  );
  const overlaid = {
    ...occurrence,
    shifts: sortBy(shifts, 'effectiveStart'),
    absentClientIds,
    staffTime:
      staffTimes.find(({ id }) => id === occurrence.id) ?? occurrence.staffTime,
  };
  return { ...overlaid, status: getOccurrenceStatus(overlaid, now) };
}

/**
 * The query for the user's occurrences from yesterday through the coming week, as
 * `{ from, to, occurrences }`. It works offline, and reflects unsent writes.
 */
export function useOwnOccurrences() {
  const query = useFieldData();
  const fieldData = query.data;
  const marks = useOverlaidRecords('absence', null, fieldData?.deliveryMark);
  const departures = useOverlaidRecords(
    'departure',
    null,
    fieldData?.deliveryMark,
  );
  const staffTimes = useOverlaidRecords(
    'staffTime',
    null,
    fieldData?.deliveryMark,
  );
  const now = useNow();
  const data = useMemo(() => {
    if (!fieldData) {
      return undefined;
    }
    const { from, to, occurrences, cancelledOccurrences } = fieldData;
    const localState = {
      ownShifts: fieldData.shifts,
      marks,
      departures,
      staffTimes,
      now,
    };
    return {
      from,
      to,
      occurrences: sortBy(
        [...occurrences, ...cancelledOccurrences],
        'start',
      ).map(occurrence => overlayOccurrence(occurrence, localState)),
    };
  }, [fieldData, marks, departures, staffTimes, now]);
  return { ...query, data };
}
