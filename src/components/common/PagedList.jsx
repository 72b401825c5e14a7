import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useListWindow } from '../../hooks/useListWindow';
import { sizes, space } from '../../styles/theme';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import PagedListItem from './PagedListItem';
import QueryState from './QueryState';

/**
 * A virtualized list over a paged `query`, for a `Screen` with `scrolls={false}`.
 * `empty` shows if there is nothing at all, and a hint if `isFiltered`. `items`
 * replaces the query's own, to overlay unsent writes. A row renders again when
 * its item or `renderItem` changes, so a long list memoizes `renderItem`.
 * `rowHeight` is the estimate that `useListWindow` takes.
 */
const PagedList = ({
  query,
  items = query.data?.items,
  renderItem,
  header,
  empty,
  isFiltered,
  isWide,
  rowHeight,
}) => {
  const { t } = useTranslation();
  const [refresh, isRefreshing] = useAction(query.refetch);
  const windowProps = useListWindow(rowHeight);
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
    <FlatList
      {...windowProps}
      tabIndex={0}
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
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.narrowContent,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  wideContent: { maxWidth: sizes.wideContent },
  header: { marginBottom: space.xs },
});

export default PagedList;
