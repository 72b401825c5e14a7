import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** Renders `children(query.data)`, or the loading, offline or error state. */
const QueryState = ({ query: { data, error, refetch }, children }) => {
  const { t } = useTranslation();
  if (data) {
    return children(data);
  }
  if (!error) {
    return <LoadingState />;
  }
  const state =
    error.code === 'unreachable'
      ? {
          icon: 'cloud-off-outline',
          title: t('errors.offlineTitle'),
          message: t('errors.offlineHint'),
        }
      : {
          icon: 'alert-circle-outline',
          title: t('errors.loadFailed'),
          message: describeError(error, t),
        };
  return (
    <EmptyState tone="caution" {...state}>
      <Button variant="secondary" label={t('common.retry')} onPress={refetch} />
    </EmptyState>
  );
};

export default QueryState;
