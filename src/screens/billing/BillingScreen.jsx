import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import Tabs from '../../components/common/Tabs';
import AdjustmentList from './components/AdjustmentList';
import CycleList from './components/CycleList';
import NewCycleButton from './components/NewCycleButton';

const BillingScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const showsCycles = route.params?.tab !== 'adjustments';
  return (
    <Screen
      title={t('billing.title')}
      scrolls={false}
      toolbar={
        <Tabs
          options={[
            { value: 'cycles', label: t('billing.cycles') },
            { value: 'adjustments', label: t('billing.adjustments.title') },
          ]}
          value={showsCycles ? 'cycles' : 'adjustments'}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
      footer={showsCycles && <NewCycleButton />}
    >
      {showsCycles ? <CycleList /> : <AdjustmentList />}
    </Screen>
  );
};

export default BillingScreen;
