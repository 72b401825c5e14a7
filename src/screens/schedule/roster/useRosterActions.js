import max from 'lodash/max';
import { useTranslation } from 'react-i18next';
import { isAccurateFix, isTooFar } from '../../../../rules/location';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFieldData } from '../../../hooks/useFieldData';
import { getNow } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { locateFix } from '../../../sync/shiftWrites';
import { useShiftLog } from '../../serviceLogs/useShiftLog';
import { useShiftActions } from '../../shifts/useShiftActions';
import { toVisit } from '../../shifts/visitPlans';
import {
  buildAbsenceWrite,
  buildDepartureWrite,
  buildStaffTimeWrite,
} from './rosterWrites';

/** What staff do on the roster of `occurrence`. All of it works offline. */
export function useRosterActions(occurrence, fix) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { outbox } = useWorkspace();
  const { data: fieldData } = useFieldData();
  const askConfirmation = useConfirmation();
  const { clockIn, clockOut } = useShiftActions();
  const findOrCreateLogId = useShiftLog();

  /** Resolves to `{ fix, reason }`, or to null if the worker gives no reason that is needed. */
  async function confirmLocation(visits) {
    if (!fix || !isAccurateFix(fix)) {
      const answer = await askConfirmation({
        title: t('roster.noFixTitle'),
        message: t('roster.noFixMessage'),
        reasonLabel: t('terms.labels.reason'),
        confirmLabel: t('manualVisit.title'),
      });
      return answer && { ...answer, fix: null };
    }
    if (!visits.some(visit => isTooFar(locateFix(fieldData, visit, fix)))) {
      return { fix };
    }
    const answer = await askConfirmation({
      title: t('roster.farTitle'),
      reasonLabel: t('shifts.distanceReason'),
      confirmLabel: t('shifts.clockIn'),
    });
    return answer && { ...answer, fix };
  }

  const saveStaffTime = times =>
    outbox.enqueue(buildStaffTimeWrite(occurrence, times));

  function endStaffTime() {
    const clockInAt = occurrence.staffTime.effectiveStart;
    // The device's clock may have been set back since `clockInAt`.
    return saveStaffTime({
      clockInAt,
      clockOutAt: max([clockInAt, getNow()]),
      clockOutFix: fix,
    });
  }

  async function endShifts(members) {
    const event = { at: getNow(), fix };
    for (const member of members) {
      if (member.shift.staffId === user.id) {
        await findOrCreateLogId(await clockOut(member.shift, event));
      } else {
        await outbox.enqueue(buildDepartureWrite(occurrence, member, event));
      }
    }
    const runningShifts = occurrence.shifts.filter(
      shift => !shift.effectiveEnd,
    );
    if (
      occurrence.staffTime?.running &&
      members.length === runningShifts.length
    ) {
      await endStaffTime();
    }
  }

  return {
    saveStaffTime,
    endStaffTime,
    startStaffTime: () =>
      saveStaffTime({ clockInAt: getNow(), clockInFix: fix }),

    markAbsent: ({ client }, isAbsent) =>
      outbox.enqueue(buildAbsenceWrite(occurrence, client, isAbsent)),

    async clockInMembers(members) {
      const at = getNow();
      const visits = members.map(({ client }) => toVisit(occurrence, client));
      const event = await confirmLocation(visits);
      for (const visit of event ? visits : []) {
        await clockIn(visit, { ...event, at });
      }
    },

    clockOutMembers: members =>
      askConfirmation({
        title: t('roster.clockOutTitle', {
          count: members.length,
          name: members[0].client.displayName,
        }),
        message: t('roster.clockOutMessage'),
        confirmLabel: t('shifts.clockOut'),
        onConfirm: () => endShifts(members),
      }),
  };
}
