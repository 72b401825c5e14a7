import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import { readCurrentFix } from '../../../device/readCurrentFix';
import { useDevice } from '../../../device/useDevice';
import { useFormatter } from '../../../hooks/useFormatter';
import { getNow } from '../../../hooks/useNow';
import { useShiftActions } from '../useShiftActions';
import { useStatedTimesForm } from '../useStatedTimesForm';
import StatedTimeFields from './StatedTimeFields';

/** Ends the `shifts` of one visit, which are in the order in which they began. */
const ForgottenShiftForm = ({ shifts, occurrence }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { location } = useDevice();
  const { clockOut, requestCorrection } = useShiftActions();
  const latest = shifts.at(-1);
  const isPastPlannedEnd =
    occurrence?.end > latest.effectiveStart && occurrence.end < getNow();
  const form = useStatedTimesForm(`forgottenShift:${latest.id}`, latest, {
    clockOutAt: isPastPlannedEnd ? occurrence.end : null,
    reason: t('forgottenShift.defaultReason'),
  });

  const stateEnd = form.createSubmitHandler(async ({ clockOutAt, reason }) => {
    for (const shift of shifts) {
      await requestCorrection(shift, { clockOutAt, reason });
    }
  });
  const endNow = async () => {
    const event = { at: getNow(), fix: await readCurrentFix(location) };
    for (const shift of shifts) {
      await clockOut(shift, event);
    }
  };

  return (
    <Screen
      title={t('forgottenShift.title')}
      footer={<Button label={t('forgottenShift.save')} onPress={stateEnd} />}
    >
      <Banner
        tone="caution"
        icon="timer-alert-outline"
        title={t('forgottenShift.stillRunning', {
          name: shifts.map(shift => shift.clientName).join(', '),
        })}
        message={t('forgottenShift.message', {
          day: format.toDay(latest.effectiveStart),
          time: format.toTime(latest.effectiveStart),
        })}
      />
      <StatedTimeFields form={form} hasStart={false} />
      <Button
        variant="secondary"
        icon="stop"
        label={t('forgottenShift.endNow')}
        onPress={endNow}
      />
    </Screen>
  );
};

export default ForgottenShiftForm;
