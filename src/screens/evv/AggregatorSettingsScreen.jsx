import { useTranslation } from 'react-i18next';
import { useAggregatorQuery } from '../../api/evvApi';
import QueryScreen from '../../components/common/QueryScreen';
import AggregatorForm from './components/AggregatorForm';

const AggregatorSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useAggregatorQuery();
  return (
    <QueryScreen title={t('aggregator.title')} query={query}>
      {setup => <AggregatorForm setup={setup} />}
    </QueryScreen>
  );
};

export default AggregatorSettingsScreen;
