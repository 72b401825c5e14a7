import { FlatList, useWindowDimensions } from 'react-native';
import { palette } from '../../styles/theme';
import ListCell from './ListCell';

// The screen's header, with a list's filters or with its tabs and footer.
const CONTROLS_HEIGHT = 220;
// A `ListRow` with a subtitle and pills, and the space below it.
const DEFAULT_ROW_HEIGHT = 104;

/**
 * A `FlatList` that draws only the visible rows in the first frame, by the estimate
 * `rowHeight`, and then adds rows singly, so that no frame of a scroll is long. It
 * is opaque, or Chromium would composite each row's text as a layer of its own.
 */
const WindowedList = ({
  rowHeight = DEFAULT_ROW_HEIGHT,
  backgroundColor = palette.page,
  ...props
}) => {
  const { height } = useWindowDimensions();
  const visibleRowCount = Math.ceil((height - CONTROLS_HEIGHT) / rowHeight);
  return (
    <FlatList
      {...props}
      tabIndex={0}
      CellRendererComponent={ListCell}
      initialNumToRender={Math.max(visibleRowCount, 1)}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      scrollEventThrottle={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor }}
    />
  );
};

export default WindowedList;
