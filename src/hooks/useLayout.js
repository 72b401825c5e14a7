import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/theme';

const SPLIT_VIEW_MIN_WIDTH = 760;

export function useLayout() {
  const { width } = useWindowDimensions();
  const hasSidebar = width > sizes.sidebarBreakpoint;
  const contentWidth = hasSidebar ? width - sizes.sidebar : width;
  return {
    hasSidebar,
    contentWidth,
    isWide: contentWidth >= SPLIT_VIEW_MIN_WIDTH,
  };
}
