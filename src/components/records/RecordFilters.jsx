import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';
import Row from '../common/Row';
import Stack from '../common/Stack';
import { staffSource } from '../fields/pickerSources';
import RecordPicker from '../fields/RecordPicker';
import SearchField from '../fields/SearchField';
import SelectField from '../fields/SelectField';

const sortFields = ['serviceDate', 'createdAt', 'submittedAt'];
const includeFormerStaff = { active: undefined };

/** `filters` comes from `useRecordList`. `children` go below the filters. */
const RecordFilters = ({ filters, statuses, serviceDateLabel, children }) => {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SearchField
        search={filters.search}
        placeholder={t('records.searchClients')}
      />
      <Row wraps>
        <SelectField
          isChip
          icon="sort"
          label={t('records.sortBy')}
          options={sortFields.map(value => ({
            value,
            label:
              (value === 'serviceDate' && serviceDateLabel) ||
              t(`records.sorts.${value}`),
          }))}
          value={filters.sort}
          onChange={filters.setSort}
        />
        <RecordPicker
          isChip
          icon={null}
          source={staffSource}
          filters={includeFormerStaff}
          label={t('terms.labels.staff')}
          emptyLabel={t('records.allStaff')}
          value={filters.staff}
          onChange={filters.setStaff}
        />
        <SelectField
          isChip
          label={t('terms.labels.status')}
          placeholder={t('terms.labels.status')}
          emptyLabel={t('records.anyStatus')}
          options={[...statuses, 'rejected', 'voided'].map(value => ({
            value,
            label: t(`terms.statuses.${value}`),
          }))}
          value={filters.status}
          onChange={filters.setStatus}
        />
      </Row>
      {filters.isDeviceOnly && (
        <Banner icon="cloud-off-outline" message={t('queue.deviceOnly')} />
      )}
      {children}
    </Stack>
  );
};

export default RecordFilters;
