import sortBy from 'lodash/sortBy';
import { v7 as createId } from 'uuid';
import { toLocalDate } from '../../../../rules/time';
import { useFieldData } from '../../../hooks/useFieldData';
import { useNotifier } from '../../../hooks/useNotifier';
import { getNow, useToday } from '../../../hooks/useNow';
import { useOverlaidRecords } from '../../../hooks/useOutbox';
import { useProfile } from '../../../hooks/useProfile';
import { useWorkspace } from '../../../hooks/useWorkspace';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
} from '../../../sync/recordWrites';

const observationType = { name: 'observation', path: '/observations' };

/**
 * Returns the user's `entries` for `shift`, or with no shift today's others for
 * `clientId`, and the actions on them. They go through the outbox.
 */
export function useObservations({ clientId, shift }) {
  const { outbox } = useWorkspace();
  const { notifyError } = useNotifier();
  const { timezone } = useProfile().organization;
  const today = useToday();
  const { data: fieldData } = useFieldData();
  const allEntries = useOverlaidRecords(
    observationType.name,
    fieldData.observations,
    fieldData.deliveryMark,
  );
  const isShown = entry =>
    shift
      ? entry.shiftId === shift.id
      : !entry.shiftId &&
        entry.clientId === clientId &&
        toLocalDate(entry.at, timezone) >= today;
  const clientName =
    shift?.clientName ??
    fieldData.clients.find(({ id }) => id === clientId)?.displayName;

  return {
    entries: sortBy(allEntries.filter(isShown), 'at', 'id'),

    /** `goal` or `behavior` is the plan item that `value` is for. */
    addEntry({ kind, value, goal, behavior }) {
      const write = buildCreateWrite(
        observationType,
        { id: createId(), shiftId: shift?.id, clientName, goal, behavior },
        {
          kind,
          value,
          clientId,
          shiftId: shift?.id,
          goalId: goal?.id,
          behaviorId: behavior?.id,
          at: shift?.effectiveEnd ?? getNow(),
        },
      );
      outbox.enqueue({ ...write, reportsOffline: true }).catch(notifyError);
    },

    updateEntry: (entry, edit) =>
      outbox.enqueue(
        buildUpdateWrite(observationType, { ...entry, clientName }, edit),
      ),

    removeEntry: entry =>
      outbox.enqueue(
        buildDeleteWrite(observationType, { ...entry, clientName }),
      ),
  };
}
