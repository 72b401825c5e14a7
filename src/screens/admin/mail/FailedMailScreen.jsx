import { useTranslation } from 'react-i18next';
import { useFailedMailPages } from '../../../api/adminApi';
import Banner from '../../../components/common/Banner';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import Screen from '../../../components/common/Screen';
import { usePolling } from '../../../hooks/usePolling';
import FailedMailCard from './FailedMailCard';

// A mail that fails again comes back to the list within this time.
const POLL_INTERVAL_MS = 5000;

const FailedMailScreen = () => {
  const { t } = useTranslation();
  const query = useFailedMailPages();
  usePolling(query.refetch, POLL_INTERVAL_MS);

  return (
    <Screen title={t('admin.mail.title')} scrolls={false}>
      <PagedList
        query={query}
        header={
          query.data?.items.length > 0 ? (
            <Banner message={t('admin.mail.retryHint')} />
          ) : null
        }
        empty={
          <EmptyState
            icon="email-check-outline"
            tone="good"
            title={t('admin.mail.emptyTitle')}
            message={t('admin.mail.emptyMessage')}
          />
        }
        renderItem={mail => <FailedMailCard mail={mail} />}
      />
    </Screen>
  );
};

export default FailedMailScreen;
