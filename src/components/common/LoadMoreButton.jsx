import { useTranslation } from 'react-i18next';
import Button from './Button';

/** Loads the next page of `query`, if it has one. */
const LoadMoreButton = ({ query, label }) => {
  const { t } = useTranslation();
  return query.hasMore ? (
    <Button
      variant="text"
      label={label ?? t('common.showMore')}
      onPress={query.loadMore}
    />
  ) : null;
};

export default LoadMoreButton;
