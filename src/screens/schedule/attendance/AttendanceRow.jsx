import { useTranslation } from 'react-i18next';
import { getAttendanceRate } from '../../../../rules/attendance';
import AppText from '../../../components/common/AppText';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeHours } from '../describeHours';
import OutcomePill from './OutcomePill';

const AttendanceRow = ({ totals, onPress }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const rate = getAttendanceRate(totals.counts);
  return (
    <ListRow
      leading={<Monogram name={totals.name} />}
      title={totals.name}
      subtitle={describeHours({ t, format }, totals)}
      trailing={
        rate === null ? undefined : (
          <Stack gap="none">
            <AppText variant="heading" isNumeric isCentered>
              {format.toPercent(rate)}
            </AppText>
            <AppText variant="small">{t('attendance.attended')}</AppText>
          </Stack>
        )
      }
      onPress={onPress}
    >
      {Object.entries(totals.counts)
        .filter(([, count]) => count > 0)
        .map(([outcome, count]) => (
          <OutcomePill key={outcome} outcome={outcome} count={count} />
        ))}
    </ListRow>
  );
};

export default AttendanceRow;
