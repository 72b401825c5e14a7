import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLayout } from './useLayout';

/**
 * The state of a `SplitView`. `select(id)` fills the detail pane where there is
 * room for one, and otherwise opens `detailScreen` with `{ id }`.
 */
export function useSelection(detailScreen) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [selectedId, setSelectedId] = useState(null);
  const select = useCallback(
    id =>
      isWide ? setSelectedId(id) : navigation.navigate(detailScreen, { id }),
    [isWide, navigation, detailScreen],
  );
  return {
    isSplit: isWide,
    selectedId: isWide ? selectedId : null,
    select,
    close: () => setSelectedId(null),
  };
}
