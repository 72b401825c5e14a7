import pick from 'lodash/pick';
import { v7 as createId } from 'uuid';
import { deriveLogFields } from '../../../rules/serviceLogFields';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useFieldData } from '../../hooks/useFieldData';
import { serviceLogType } from './serviceLogType';

/** Returns `findOrCreateLogId(shift)`, which starts a draft if the shift has no log. */
export function useShiftLog() {
  const { data: fieldData } = useFieldData();
  const { createDraft } = useDraftActions(serviceLogType);

  return async function findOrCreateLogId(shift) {
    const existingLog = fieldData.serviceLogs.find(
      log => log.shiftId === shift.id,
    );
    if (existingLog) {
      return existingLog.id;
    }
    const log = {
      id: createId(),
      ...deriveLogFields(shift),
      ...pick(shift, 'clientName', 'staffName', 'serviceName'),
      evvStatus: 'not_sent',
      evvAttempts: [],
    };
    await createDraft(log, { shiftId: shift.id, narrative: '' });
    return log.id;
  };
}
