import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addPrecedingGaps } from '../../../../rules/billing/periods';
import { useCyclePages } from '../../../api/billingApi';
import EmptyState from '../../../components/common/EmptyState';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import StatusPill from '../../../components/common/StatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { billingIcons } from '../icons';
import Amount from './Amount';
import CycleStatusPill from './CycleStatusPill';

const CycleList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const query = useCyclePages();

  const renderCycle = cycle => {
    const isOpen = cycle.status === 'open';
    return (
      <ListRow
        title={format.toDateRange(cycle.periodStart, cycle.periodEnd)}
        subtitle={
          isOpen
            ? t('billing.openHint')
            : t('billing.visitsBilled', { count: cycle.visitCount })
        }
        trailing={
          isOpen ? null : (
            <Amount units={cycle.totalUnits} cents={cycle.totalCents} />
          )
        }
        onPress={() => navigation.navigate('BillingCycle', { id: cycle.id })}
      >
        <CycleStatusPill status={cycle.status} />
        {cycle.gap && (
          <StatusPill
            icon="calendar-alert"
            tone="caution"
            label={t('billing.gap', {
              dates: format.toDateRange(cycle.gap.from, cycle.gap.to),
            })}
          />
        )}
      </ListRow>
    );
  };

  return (
    <PagedList
      query={query}
      items={addPrecedingGaps(query.data?.items ?? [])}
      renderItem={renderCycle}
      empty={
        <EmptyState
          icon={billingIcons.cycle}
          title={t('billing.emptyTitle')}
          message={t('billing.emptyMessage')}
        />
      }
    />
  );
};

export default CycleList;
