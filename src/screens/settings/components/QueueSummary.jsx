import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';

const QueueSummary = ({ entries }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refusedCount = entries.filter(
    entry => entry.state === 'refused',
  ).length;

  if (refusedCount > 0) {
    return (
      <Banner
        tone="bad"
        title={t('queue.refused', { count: refusedCount })}
        message={t('queue.refusedHint')}
      />
    );
  }
  if (entries.length > 0) {
    return (
      <Banner
        tone="caution"
        icon="cloud-upload-outline"
        title={t('queue.waiting', { count: entries.length })}
        message={t(isOnline ? 'queue.waitingOnline' : 'queue.waitingOffline')}
      />
    );
  }
  return (
    <Banner
      tone="good"
      title={t('queue.empty')}
      message={t(isOnline ? 'queue.emptyOnline' : 'queue.emptyOffline')}
    />
  );
};

export default QueueSummary;
