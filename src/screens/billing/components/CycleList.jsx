import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCyclePages } from '../../../api/billingApi';
import EmptyState from '../../../components/common/EmptyState';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import { useFormatter } from '../../../hooks/useFormatter';
import { billingIcons } from '../icons';
import Amount from './Amount';
import CycleStatusPill from './CycleStatusPill';

const CycleList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();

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
      </ListRow>
    );
  };

  return (
    <PagedList
      query={useCyclePages()}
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
