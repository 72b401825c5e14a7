import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SplitView from '../../components/common/SplitView';
import ApproveManyButton from '../../components/records/ApproveManyButton';
import RecordFilters from '../../components/records/RecordFilters';
import { useRecordList } from '../../components/records/useRecordList';
import { useSelection } from '../../hooks/useSelection';
import ServiceLogRow from './components/ServiceLogRow';
import ServiceLogDetail from './ServiceLogDetail';
import { serviceLogType } from './serviceLogType';
import { useTransferPolling } from './useTransferPolling';

const statuses = ['draft', 'submitted', 'approved'];
const ICON = 'clipboard-text-clock-outline';

const ServiceLogsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const selection = useSelection('ServiceLog');
  const { query, items, filters, isFiltered } = useRecordList(serviceLogType);
  useTransferPolling(items, query);

  const { selectedId, select } = selection;
  const renderRow = useCallback(
    log => (
      <ServiceLogRow
        log={log}
        dateField={filters.sort}
        isSelected={log.id === selectedId}
        onPress={() => select(log.id)}
      />
    ),
    [filters.sort, selectedId, select],
  );

  return (
    <SplitView
      selection={selection}
      DetailComponent={ServiceLogDetail}
      icon={ICON}
    >
      <Screen title={t('serviceLogs.title')} scrolls={false}>
        <PagedList
          query={query}
          items={items}
          isFiltered={isFiltered}
          header={
            <RecordFilters filters={filters} statuses={statuses}>
              <ApproveManyButton recordType={serviceLogType} records={items} />
            </RecordFilters>
          }
          empty={
            <EmptyState
              icon={ICON}
              title={t('serviceLogs.emptyTitle')}
              message={t('serviceLogs.emptyMessage')}
            >
              <Button
                label={t('serviceLogs.emptyAction')}
                onPress={() => navigation.popTo('Home')}
              />
            </EmptyState>
          }
          renderItem={renderRow}
        />
      </Screen>
    </SplitView>
  );
};

export default ServiceLogsScreen;
