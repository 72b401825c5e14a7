import { useTranslation } from 'react-i18next';
import { useCycleVisitPages } from '../../../api/billingApi';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import SearchField from '../../../components/fields/SearchField';
import SelectField from '../../../components/fields/SelectField';
import { useSearchText } from '../../../hooks/useSearchText';
import { billingIcons } from '../icons';
import VisitCard from './VisitCard';

/** A cycle's ready or billed visits, or with `isHeld` its held ones. */
const VisitList = ({ cycle, isHeld = false, holdCode, onHoldCodeChange }) => {
  const { t } = useTranslation();
  const search = useSearchText();
  const query = useCycleVisitPages({
    id: cycle.id,
    held: isHeld,
    holdCode: holdCode ?? undefined,
    q: search.q,
  });

  const header = (
    <Stack gap="sm">
      <SearchField search={search} placeholder={t('records.searchClients')} />
      {isHeld && (
        <Row>
          <SelectField
            isChip
            label={t('terms.labels.reason')}
            emptyLabel={t('billing.anyHold')}
            options={Object.entries(cycle.holdCounts).map(([value, count]) => ({
              value,
              label: t(`billing.holds.${value}`),
              detail: t('billing.visits', { count }),
            }))}
            value={holdCode}
            onChange={onHoldCodeChange}
          />
        </Row>
      )}
    </Stack>
  );

  const empty = isHeld ? (
    <EmptyState icon="check-all" tone="good" title={t('billing.nothingHeld')} />
  ) : (
    <EmptyState
      icon={billingIcons.cycle}
      title={t('billing.noVisits')}
      message={t('billing.noVisitsHint')}
    />
  );

  return (
    <PagedList
      query={query}
      header={header}
      empty={empty}
      isFiltered={Boolean(search.q)}
      renderItem={visit => (
        <VisitCard visit={visit} isBilled={cycle.status !== 'open'} />
      )}
    />
  );
};

export default VisitList;
