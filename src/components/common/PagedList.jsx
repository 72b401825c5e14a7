import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { sizes, space } from '../../styles/theme';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import PagedListItem from './PagedListItem';
import QueryState from './QueryState';
import WindowedList from './WindowedList';

/**
 * A virtualized list over a paged `query`, for a `Screen` with `scrolls={false}`.
 * `empty` shows if there is nothing at all, and a hint if `isFiltered`. `items`
 * replaces the query's own, to overlay unsent writes. A row renders again when
 * its item or `renderItem` changes, so a long list memoizes `renderItem`.
 * Other props are those of `WindowedList`.
 */
const PagedList = ({
  query,
  items = query.data?.items,
  renderItem,
  header,
  empty,
  isFiltered,
  ...listProps
}) => {
  const { t } = useTranslation();
  const [refresh, isRefreshing] = useAction(query.refetch);
  const renderEmpty = () =>
    isFiltered ? (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches')}
        message={t('common.noMatchesHint')}
      />
    ) : (
      empty
    );

  return (
    <WindowedList
      {...listProps}
      data={items}
      renderItem={({ item }) => (
        <PagedListItem item={item} renderItem={renderItem} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<QueryState query={query}>{renderEmpty}</QueryState>}
      ListFooterComponent={
        query.hasMore && !query.error ? <LoadingState /> : null
      }
      onEndReached={query.loadMore}
      onRefresh={refresh}
      refreshing={isRefreshing}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.narrowContent,
    alignSelf: 'center',
    padding: space.lg,
    paddingBottom: space.sm,
  },
  header: { paddingBottom: space.md },
});

export default PagedList;
