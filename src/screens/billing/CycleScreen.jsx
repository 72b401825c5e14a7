import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCycleQuery } from '../../api/billingApi';
import QueryScreen from '../../components/common/QueryScreen';
import Screen from '../../components/common/Screen';
import Tabs from '../../components/common/Tabs';
import { toOptions } from '../../components/fields/options';
import { useFormatter } from '../../hooks/useFormatter';
import ClientTotalList from './components/ClientTotalList';
import CycleActions from './components/CycleActions';
import CycleSummary from './components/CycleSummary';
import VisitList from './components/VisitList';

const CycleScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const query = useCycleQuery(route.params.id);
  const [selectedTab, setSelectedTab] = useState('summary');
  const [holdCode, setHoldCode] = useState(null);

  const showHolds = code => {
    setHoldCode(code);
    setSelectedTab('held');
  };

  const renderTab = (cycle, tab) => {
    switch (tab) {
      case 'summary':
        return <CycleSummary cycle={cycle} onShowHolds={showHolds} />;
      case 'clients':
        return <ClientTotalList cycle={cycle} onRefresh={query.refetch} />;
      case 'held':
        return (
          <VisitList
            isHeld
            cycle={cycle}
            holdCode={cycle.holdCounts[holdCode] ? holdCode : null}
            onHoldCodeChange={setHoldCode}
          />
        );
      default:
        return <VisitList cycle={cycle} />;
    }
  };

  const renderCycle = cycle => {
    const tabs =
      cycle.status === 'open'
        ? ['summary', 'held', 'ready', 'clients']
        : ['summary', 'billed', 'clients'];
    const tab = tabs.includes(selectedTab) ? selectedTab : 'summary';
    return (
      <Screen
        isWide={tab === 'summary'}
        title={t('billing.cycle')}
        subtitle={format.toDateRange(cycle.periodStart, cycle.periodEnd)}
        scrolls={tab === 'summary'}
        onRefresh={query.refetch}
        toolbar={
          <Tabs
            options={toOptions(t, 'billing.tabs', tabs)}
            value={tab}
            onChange={setSelectedTab}
          />
        }
        footer={
          cycle.status !== 'exported' && (
            <CycleActions
              cycle={cycle}
              onStatusChange={() => setSelectedTab('summary')}
            />
          )
        }
      >
        {renderTab(cycle, tab)}
      </Screen>
    );
  };

  return (
    <QueryScreen title={t('billing.cycle')} query={query}>
      {renderCycle}
    </QueryScreen>
  );
};

export default CycleScreen;
