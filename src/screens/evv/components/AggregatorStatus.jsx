import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { useProfile } from '../../../hooks/useProfile';
import { joinLines } from '../../../utils/joinText';

const AggregatorStatus = ({ setup }) => {
  const { t } = useTranslation();
  const { organization } = useProfile();
  const { settings, waitingCount } = setup;
  if (!organization.evvEnabled) {
    return <Banner tone="caution" message={t('aggregator.evvOff')} />;
  }
  if (settings) {
    const name = t(`aggregator.${settings.kind}.name`);
    return <Banner tone="good" message={t('aggregator.active', { name })} />;
  }
  return (
    <Banner
      title={t('aggregator.notSetUp')}
      message={joinLines(
        t('aggregator.setUpHint'),
        waitingCount > 0 && t('aggregator.waiting', { count: waitingCount }),
      )}
    />
  );
};

export default AggregatorStatus;
