import { v7 as createId } from 'uuid';
import { useFieldData } from '../../hooks/useFieldData';
import { getNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  buildActivityWrite,
  buildClockInWrite,
  buildClockOutWrite,
  buildCorrectionWrite,
  locateFix,
} from '../../sync/shiftWrites';

/** A worker's actions on a shift. They go through the outbox, so work offline. */
export function useShiftActions() {
  const { outbox } = useWorkspace();
  const { user, organization } = useProfile();
  const { data: fieldData } = useFieldData();

  const describeEvent = (visit, { at = getNow(), fix, reason }) => ({
    at,
    fix,
    reason,
    nearest: locateFix(fieldData, visit, fix),
    timeZone: organization.timezone,
  });

  return {
    /** `event` is `{ fix, reason?, at? }`. Resolves to the new shift. */
    async clockIn(visit, event) {
      const shift = {
        id: createId(),
        staffId: user.id,
        staffName: user.displayName,
        ...visit,
      };
      const write = buildClockInWrite(shift, describeEvent(visit, event));
      await outbox.enqueue(write);
      return write.preview;
    },

    /** Resolves to the ended shift. */
    async clockOut(shift, event) {
      const write = buildClockOutWrite(shift, describeEvent(shift, event));
      await outbox.enqueue(write);
      return { ...shift, ...write.preview };
    },

    /** Resolves to the shift, which has ended once `clockOutAt` is stated. */
    async requestCorrection(shift, { clockInAt, clockOutAt, reason }) {
      const write = buildCorrectionWrite(
        shift,
        {
          id: createId(),
          requestedAt: getNow(),
          clockInAt,
          clockOutAt,
          reason,
        },
        organization.timezone,
      );
      await outbox.enqueue(write);
      return { ...shift, ...write.preview };
    },

    addActivity: (shift, values) =>
      outbox.enqueue(
        buildActivityWrite(shift, { id: createId(), at: getNow(), ...values }),
      ),
  };
}
