import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounter } from '../../api/directoryApi';
import Tabs from '../../components/common/Tabs';
import { usePermission } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { joinText } from '../../utils/joinText';
import ApprovalQueue from './components/ApprovalQueue';
import OwnWeek from './components/OwnWeek';
import { timesheetType } from './timesheetType';

const TimesheetsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const isApprover = usePermission(timesheetType.reviewPermission);
  const { tab, date, status } = route.params ?? {};
  const showsApprovals = isApprover && tab === 'approvals';
  const pendingCount = useCounter('timesheetsToApprove', { skip: !isApprover });

  // "New entry" follows the live permission.
  useFocusEffect(
    useCallback(() => {
      sessions.reloadProfile();
    }, [sessions]),
  );

  const tabs = isApprover && (
    <Tabs
      options={[
        { value: 'week', label: t('timesheets.ownWeek') },
        {
          value: 'approvals',
          label: joinText(t('timesheets.approvals'), pendingCount),
        },
      ]}
      value={showsApprovals ? 'approvals' : 'week'}
      onChange={value => navigation.setParams({ tab: value })}
    />
  );

  return showsApprovals ? (
    <ApprovalQueue
      toolbar={tabs}
      status={status}
      onStatusChange={value => navigation.setParams({ status: value })}
    />
  ) : (
    <OwnWeek
      toolbar={tabs}
      date={date}
      onDateChange={value => navigation.setParams({ date: value })}
    />
  );
};

export default TimesheetsScreen;
