// The parts in this directory serve case notes and incidents. Beside `name`,
// `path` and `reviewPermission`, their `recordType` has:
// - `listName`: the field data's list of drafts, and the prefix of its messages.
// - `screens`: the names of its `list`, `detail` and `create` screens.
// - `icon`, `statuses`, and the assistant's `composeType`.
// - `textField`, `draftSchema` and `submissionSchema`.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/useProfile';
import { useSelection } from '../../../hooks/useSelection';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import PagedList from '../../common/PagedList';
import Screen from '../../common/Screen';
import Slot from '../../common/Slot';
import SplitView from '../../common/SplitView';
import ApproveManyButton from '../ApproveManyButton';
import RecordFilters from '../RecordFilters';
import { useRecordList } from '../useRecordList';

const ClientRecordListScreen = ({
  recordType,
  RowComponent,
  DetailComponent,
}) => {
  const { listName, screens, icon, statuses } = recordType;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = usePermission(['work-record', recordType.reviewPermission]);
  const selection = useSelection(screens.detail);
  const { query, items, filters, isFiltered } = useRecordList(recordType);

  const header = (
    <RecordFilters
      filters={filters}
      statuses={statuses}
      serviceDateLabel={t(`${listName}.dateLabel`)}
    >
      {canWrite && (
        <Slot name="record.composeTool" type={recordType.composeType} />
      )}
      {statuses.includes('approved') && (
        <ApproveManyButton recordType={recordType} records={items} />
      )}
    </RecordFilters>
  );
  const createButton = (
    <Button
      icon="plus"
      label={t(`${listName}.create`)}
      onPress={() => navigation.navigate(screens.create)}
    />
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
      <Screen
        title={t(`${listName}.title`)}
        scrolls={false}
        footer={canWrite && createButton}
      >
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
            />
          }
          renderItem={renderRow}
        />
      </Screen>
    </SplitView>
  );
};

export default ClientRecordListScreen;
