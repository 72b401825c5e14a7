import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountersQuery } from '../../../api/directoryApi';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { TIMESHEET_ICON } from '../timesheetType';

const PendingTimesheetsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useCountersQuery(['timesheetsToApprove']);
  const count = counts?.timesheetsToApprove;
  return (
    count > 0 && (
      <ListRow
        leading={<IconTile icon={TIMESHEET_ICON} tone="notice" />}
        title={t('timesheets.pending', { count })}
        onPress={() => navigation.navigate('Timesheets', { tab: 'approvals' })}
      />
    )
  );
};

export default PendingTimesheetsRow;
