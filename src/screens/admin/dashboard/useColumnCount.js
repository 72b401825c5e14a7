import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { sizes, space } from '../../../styles/theme';

/** Returns how many tiles of `minWidth` fit across the dashboard. */
export function useColumnCount(minWidth) {
  const { fontScale } = useWindowDimensions();
  const width =
    Math.min(useLayout().contentWidth, sizes.wideContent) - 2 * space.lg;
  return Math.max(1, Math.floor(width / (minWidth * fontScale + space.sm)));
}
