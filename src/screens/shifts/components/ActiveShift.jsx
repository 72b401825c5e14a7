import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import Slot from '../../../components/common/Slot';
import { readCurrentFix } from '../../../device/readCurrentFix';
import { useDevice } from '../../../device/useDevice';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { getNow } from '../../../hooks/useNow';
import { useShiftLog } from '../../serviceLogs/useShiftLog';
import RefusalBanner from '../../settings/components/RefusalBanner';
import { useShiftActions } from '../useShiftActions';
import ActivityList from './ActivityList';
import ActivitySheet from './ActivitySheet';
import CorrectionSheet from './CorrectionSheet';
import TimerCard from './TimerCard';
import VisitHeaderCard from './VisitHeaderCard';

const ActiveShift = ({ shift, occurrence }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useDevice();
  const askConfirmation = useConfirmation();
  const { clockOut } = useShiftActions();
  const findOrCreateLogId = useShiftLog();
  const [isAddingActivity, setIsAddingActivity] = useState(false);
  const [isCorrecting, setIsCorrecting] = useState(false);

  const openLogIfEnded = async updatedShift => {
    if (updatedShift.effectiveEnd) {
      const id = await findOrCreateLogId(updatedShift);
      navigation.replace('ServiceLog', { id });
    }
  };

  const writeLog = async () =>
    navigation.navigate('ServiceLog', { id: await findOrCreateLogId(shift) });

  const confirmEnd = () =>
    askConfirmation({
      title: t('shifts.endTitle', { name: shift.clientName }),
      message: t('shifts.endMessage'),
      confirmLabel: t('shifts.clockOut'),
      async onConfirm() {
        const endedShift = await clockOut(shift, {
          at: getNow(),
          fix: await readCurrentFix(location),
        });
        await openLogIfEnded(endedShift);
      },
    });

  return (
    <Screen
      title={t('shifts.active')}
      footer={
        <Button icon="stop" label={t('shifts.end')} onPress={confirmEnd} />
      }
    >
      <RefusalBanner recordIds={[shift.id]} />
      <TimerCard shift={shift} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="plus"
          label={t('shifts.addActivity')}
          onPress={() => setIsAddingActivity(true)}
        />
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('shifts.writeLog')}
          onPress={writeLog}
        />
      </ButtonRow>
      {shift.groupId && occurrence && (
        <Button
          variant="secondary"
          icon="account-group-outline"
          label={t('roster.open')}
          onPress={() =>
            navigation.navigate(
              'Roster',
              { occurrenceId: occurrence.id },
              { pop: true },
            )
          }
        />
      )}
      {shift.activities.length > 0 && (
        <Card title={t('terms.labels.activities')}>
          <ActivityList activities={shift.activities} />
        </Card>
      )}
      <VisitHeaderCard visit={shift} occurrence={occurrence} />
      <Slot name="activeShift.section" shift={shift} />
      {shift.hasPendingCorrection && (
        <Banner message={t('corrections.awaitsManager')} />
      )}
      <Button
        variant="text"
        icon="clock-edit-outline"
        label={t('corrections.forgot')}
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && (
        <CorrectionSheet
          shift={shift}
          onRequested={openLogIfEnded}
          onClose={() => setIsCorrecting(false)}
        />
      )}
      {isAddingActivity && (
        <ActivitySheet
          shift={shift}
          onClose={() => setIsAddingActivity(false)}
        />
      )}
    </Screen>
  );
};

export default ActiveShift;
