import { useTranslation } from 'react-i18next';
import { canSubmitSheet, isEditableSheet } from '../../../rules/timesheets';
import { useRecordQuery } from '../../api/recordsApi';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import ReviewBar from '../../components/records/ReviewBar';
import { useFormatter } from '../../hooks/useFormatter';
import { usePermission, useProfile } from '../../hooks/useProfile';
import SheetContent from './components/SheetContent';
import SubmitSheetButton from './components/SubmitSheetButton';
import { timesheetType } from './timesheetType';

const TimesheetDetail = ({ id }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { user } = useProfile();
  const isApprover = usePermission(timesheetType.reviewPermission);
  const query = useRecordQuery({ path: timesheetType.path, id });

  const renderFooter = sheet => {
    if (sheet.status === 'submitted' && isApprover) {
      return <ReviewBar recordType={timesheetType} record={sheet} />;
    }
    return (
      isEditableSheet(sheet) &&
      canSubmitSheet(user, sheet) && <SubmitSheetButton sheet={sheet} />
    );
  };

  return (
    <QueryScreen title={t('timesheets.title')} query={query}>
      {sheet => (
        <Screen
          title={sheet.staffName}
          subtitle={format.toDateRange(sheet.weekStart, sheet.weekEnd)}
          footer={renderFooter(sheet)}
          onRefresh={query.refetch}
        >
          <SheetContent sheet={sheet} />
        </Screen>
      )}
    </QueryScreen>
  );
};

export default TimesheetDetail;
