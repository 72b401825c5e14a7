import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { timesheetStatuses } from '../../../../rules/schemas/timesheets';
import { useRecordPages } from '../../../api/recordsApi';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import SplitView from '../../../components/common/SplitView';
import Stack from '../../../components/common/Stack';
import Chip from '../../../components/fields/Chip';
import { toOptions } from '../../../components/fields/options';
import SearchField from '../../../components/fields/SearchField';
import SelectField from '../../../components/fields/SelectField';
import ApproveManyButton from '../../../components/records/ApproveManyButton';
import { useProfile } from '../../../hooks/useProfile';
import { useSearchText } from '../../../hooks/useSearchText';
import { useSelection } from '../../../hooks/useSelection';
import TimesheetDetail from '../TimesheetDetail';
import { TIMESHEET_ICON, timesheetType } from '../timesheetType';
import PayrollSheet from './PayrollSheet';
import TimesheetRow from './TimesheetRow';

const ApprovalQueue = ({ toolbar, status = 'submitted', onStatusChange }) => {
  const { t } = useTranslation();
  const { user } = useProfile();
  const selection = useSelection('Timesheet');
  const search = useSearchText();
  const [isExporting, setIsExporting] = useState(false);
  const { path } = timesheetType;
  const query = useRecordPages({ path, status, q: search.q });

  const header = (
    <Stack gap="sm">
      <SearchField search={search} placeholder={t('timesheets.searchStaff')} />
      <Row wraps>
        <SelectField
          isChip
          label={t('terms.labels.status')}
          options={toOptions(t, 'timesheets.queues', timesheetStatuses)}
          value={status}
          onChange={onStatusChange}
        />
        <Chip
          icon="tray-arrow-down"
          label={t('timesheets.payrollFile')}
          onPress={() => setIsExporting(true)}
        />
      </Row>
      <ApproveManyButton
        recordType={timesheetType}
        records={query.data?.items ?? []}
      />
    </Stack>
  );

  return (
    <SplitView
      selection={selection}
      DetailComponent={TimesheetDetail}
      icon={TIMESHEET_ICON}
    >
      <Screen title={t('timesheets.title')} toolbar={toolbar} scrolls={false}>
        <PagedList
          query={query}
          header={header}
          isFiltered={Boolean(search.q)}
          empty={
            <EmptyState
              icon={TIMESHEET_ICON}
              title={t(`timesheets.emptyQueues.${status}`)}
              message={
                user.role !== 'admin' && t('timesheets.emptyQueueMessage')
              }
            />
          }
          renderItem={sheet => (
            <TimesheetRow
              sheet={sheet}
              isSelected={sheet.id === selection.selectedId}
              onPress={() => selection.select(sheet.id)}
            />
          )}
        />
        {isExporting && <PayrollSheet onClose={() => setIsExporting(false)} />}
      </Screen>
    </SplitView>
  );
};

export default ApprovalQueue;
