import { useWindowDimensions } from 'react-native';

// The screen's header, with a list's filters or with its tabs and footer.
const CONTROLS_HEIGHT = 220;
// A `ListRow` with a subtitle and pills, and the gap below it.
const DEFAULT_ROW_HEIGHT = 104;

/**
 * Returns `FlatList` props that draw only the visible rows in the first frame,
 * and then add rows singly, so that no frame of a scroll is long.
 */
export function useListWindow(rowHeight = DEFAULT_ROW_HEIGHT) {
  const { height } = useWindowDimensions();
  return {
    initialNumToRender: Math.max(
      Math.ceil((height - CONTROLS_HEIGHT) / rowHeight),
      1,
    ),
    maxToRenderPerBatch: 1,
    updateCellsBatchingPeriod: 16,
    scrollEventThrottle: 16,
    windowSize: 5,
  };
}
