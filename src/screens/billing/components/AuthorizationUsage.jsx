import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconText from '../../../components/common/IconText';
import ListRow from '../../../components/common/ListRow';
import Stack from '../../../components/common/Stack';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePermission } from '../../../hooks/useProfile';
import { joinLines, joinText } from '../../../utils/joinText';
import UsageBar from './UsageBar';

const statusAppearances = {
  upcoming: { icon: 'calendar-clock-outline', tone: 'notice' },
  active: { icon: 'check-circle-outline', tone: 'good' },
  expiring: { icon: 'calendar-alert', tone: 'caution' },
  running_out: { icon: 'gauge-low', tone: 'caution' },
  exhausted: { icon: 'gauge-empty', tone: 'bad' },
  ended: { icon: 'calendar-check-outline', tone: 'neutral' },
};

const AuthorizationUsage = ({ authorization, showsClient }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const mayEdit = usePermission('billing-manage');
  const { id, status, runOutDate, leftUnits, scheduledUnits } = authorization;
  const excessUnits = scheduledUnits - leftUnits;

  const describePace = () => {
    if (['ended', 'upcoming', 'exhausted'].includes(status)) {
      return null;
    }
    return runOutDate
      ? t('authorizations.runsOut', { date: format.toDate(runOutDate) })
      : t('authorizations.lasts');
  };

  return (
    <Stack gap="sm">
      <ListRow
        isPlain
        title={joinText(
          showsClient && authorization.clientName,
          authorization.serviceName,
        )}
        subtitle={joinLines(
          joinText(authorization.payerName, authorization.number),
          joinText(
            format.toDateRange(authorization.startDate, authorization.endDate),
            t('terms.units', { count: authorization.units }),
          ),
        )}
        onPress={
          mayEdit
            ? () => navigation.navigate('AuthorizationEditor', { id })
            : undefined
        }
      >
        <StatusPill
          label={t(`authorizations.statuses.${status}`)}
          {...statusAppearances[status]}
        />
        {scheduledUnits > 0 && excessUnits > 0 && (
          <StatusPill
            icon="calendar-remove-outline"
            tone="caution"
            label={t('authorizations.overScheduled', { count: excessUnits })}
          />
        )}
      </ListRow>
      <UsageBar authorization={authorization} />
      <IconText icon="trending-up" text={describePace()} />
    </Stack>
  );
};

export default AuthorizationUsage;
