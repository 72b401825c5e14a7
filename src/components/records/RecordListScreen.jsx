import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection } from '../../hooks/useSelection';
import EmptyState from '../common/EmptyState';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';
import SplitView from '../common/SplitView';
import ApproveManyButton from './ApproveManyButton';
import RecordFilters from './RecordFilters';

/** `list` is the result of `useRecordList`. `tools` go under the filters. */
const RecordListScreen = ({
  recordType,
  list: { query, items, filters, isFiltered },
  RowComponent,
  DetailComponent,
  serviceDateLabel,
  tools,
  emptyAction,
  footer,
}) => {
  const { listName, screens, icon, statuses } = recordType;
  const { t } = useTranslation();
  const selection = useSelection(screens.detail);

  const header = (
    <RecordFilters
      filters={filters}
      statuses={statuses}
      serviceDateLabel={serviceDateLabel}
    >
      {tools}
      {statuses.includes('approved') && (
        <ApproveManyButton recordType={recordType} records={items} />
      )}
    </RecordFilters>
  );

  const { selectedId, select } = selection;
  const renderRow = useCallback(
    record => (
      <RowComponent
        record={record}
        dateField={filters.sort}
        isSelected={record.id === selectedId}
        onPress={() => select(record.id)}
      />
    ),
    [filters.sort, selectedId, select],
  );

  return (
    <SplitView
      selection={selection}
      DetailComponent={DetailComponent}
      icon={icon}
    >
      <Screen title={t(`${listName}.title`)} scrolls={false} footer={footer}>
        <PagedList
          query={query}
          items={items}
          isFiltered={isFiltered}
          header={header}
          empty={
            <EmptyState
              icon={icon}
              title={t(`${listName}.emptyTitle`)}
              message={t(`${listName}.emptyMessage`)}
            >
              {emptyAction}
            </EmptyState>
          }
          renderItem={renderRow}
        />
      </Screen>
    </SplitView>
  );
};

export default RecordListScreen;
