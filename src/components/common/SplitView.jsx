import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import { PaneContext } from './PaneContext';

/**
 * A list screen (`children`) with `<DetailComponent id />` beside it, if there
 * is room. `selection` comes from `useSelection`.
 */
const SplitView = ({ selection, DetailComponent, icon, children }) => {
  const { t } = useTranslation();
  const { isSplit, selectedId } = selection;

  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.onlyPane}>
        {children}
      </View>
      {isSplit && (
        <View style={styles.detailPane}>
          {selectedId ? (
            <PaneContext.Provider value={selection}>
              <Suspense fallback={<LoadingState />}>
                <DetailComponent key={selectedId} id={selectedId} />
              </Suspense>
            </PaneContext.Provider>
          ) : (
            <EmptyState
              icon={icon}
              tone="neutral"
              title={t('records.selectOne')}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  onlyPane: { flex: 1 },
  listPane: {
    width: '44%',
    maxWidth: 460,
    borderRightWidth: 1,
    borderColor: palette.line,
  },
  detailPane: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: palette.page,
  },
});

export default SplitView;
