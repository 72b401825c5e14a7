import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import Card from '../../../components/common/Card';
import ClientAlerts from '../../../components/common/ClientAlerts';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import SyncPill from '../../../components/common/SyncPill';
import CheckboxField from '../../../components/fields/CheckboxField';
import { useAction } from '../../../hooks/useAction';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { space } from '../../../styles/theme';
import { joinText } from '../../../utils/joinText';
import { useShiftLog } from '../../serviceLogs/useShiftLog';

const stateAppearances = {
  present: { tone: 'brand', icon: 'clock-outline' },
  absent: { tone: 'caution', icon: 'account-off-outline' },
  clockedIn: { tone: 'good', icon: 'record-circle-outline' },
  departed: { tone: 'neutral', icon: 'check-circle-outline' },
};

/** One client on a roster. `actions` come from `useRosterActions`. */
const MemberCard = ({ member, isOver, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const { user } = useProfile();
  const findOrCreateLogId = useShiftLog();
  const [markAbsent] = useAction(actions.markAbsent);
  const { client, shift, state } = member;
  const faceSheet = useFieldData().data.clients.find(
    ({ id }) => id === client.id,
  );
  const isOwnShift = shift?.staffId === user.id;
  const isClockedIn = state === 'clockedIn';

  const openLog = async () =>
    navigation.navigate('ServiceLog', {
      id: shift.logId ?? (await findOrCreateLogId(shift)),
    });

  return (
    <View role="group" aria-label={client.displayName}>
      <Card style={styles.card}>
        <ListRow
          isPlain
          leading={<Monogram name={client.displayName} />}
          title={client.displayName}
          subtitle={
            shift &&
            joinText(
              isClockedIn
                ? t('roster.since', {
                    time: format.toTime(shift.effectiveStart),
                  })
                : format.toTimeRange(shift.effectiveStart, shift.effectiveEnd),
              !isOwnShift && shift.staffName,
            )
          }
        >
          <StatusPill
            label={t(`roster.states.${state}`)}
            {...stateAppearances[state]}
          />
          {shift && <SyncPill record={shift} />}
        </ListRow>
        {isClockedIn && faceSheet && <ClientAlerts client={faceSheet} />}
        <ButtonRow>
          {!shift && (
            <CheckboxField
              label={t('roster.present')}
              value={state === 'present'}
              onChange={isPresent => markAbsent(member, !isPresent)}
            />
          )}
          {isOwnShift && isClockedIn && (
            <Button
              variant="text"
              label={t('shifts.open')}
              onPress={() =>
                navigation.navigate('ActiveShift', { id: shift.id })
              }
            />
          )}
          {isClockedIn && (
            <Button
              variant="secondary"
              label={t('shifts.clockOut')}
              onPress={() => actions.clockOutMembers([member])}
            />
          )}
          {!isClockedIn && !isOver && (
            <Button
              variant={shift ? 'text' : 'secondary'}
              label={t(shift ? 'roster.clockInAgain' : 'shifts.clockIn')}
              onPress={() => actions.clockInMembers([member])}
            />
          )}
          {isOwnShift && !isClockedIn && (
            <Button
              variant="secondary"
              label={t('roster.openLog')}
              onPress={openLog}
            />
          )}
        </ButtonRow>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
});

export default MemberCard;
