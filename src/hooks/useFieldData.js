import { weakMapMemoize } from '@reduxjs/toolkit';
import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import { useFieldDataQuery } from '../api/fieldDataApi';
import { overlayRecords } from '../sync/overlayRecords';
import { useOutboxItems } from './useOutbox';

function overlayFieldData(fieldData, outbox) {
  const { deliveryMark } = fieldData;
  const overlay = (recordType, records) =>
    overlayRecords(records, { outbox, recordType, deliveryMark });
  const activities = sortBy(
    overlay(
      'activity',
      fieldData.shifts.flatMap(shift => shift.activities),
    ),
    'at',
  );
  const serviceLogs = overlay('serviceLog', fieldData.serviceLogs);
  const deletedLogs = differenceBy(fieldData.serviceLogs, serviceLogs, 'id');
  const shifts = sortBy(overlay('shift', fieldData.shifts), 'clockInAt').map(
    shift => ({
      ...shift,
      ...(deletedLogs.some(log => log.id === shift.logId) && {
        logId: null,
        logStatus: 'none',
      }),
      activities: activities.filter(activity => activity.shiftId === shift.id),
    }),
  );
  return {
    ...fieldData,
    shifts,
    runningShifts: shifts.filter(shift => !shift.effectiveEnd),
    serviceLogs,
  };
}

// Many components read the field data at once, and they share one result.
const getOverlaidFieldData = weakMapMemoize(overlayFieldData);

/**
 * The query for what the user needs in the field, which works offline: their
 * `occurrences`, `clients`, `services`, `sites`, and their recent `shifts` and
 * `serviceLogs` with unsent writes laid over them.
 */
export function useFieldData() {
  const query = useFieldDataQuery();
  const outbox = useOutboxItems();
  const data = query.data && getOverlaidFieldData(query.data, outbox);
  return { ...query, data };
}
