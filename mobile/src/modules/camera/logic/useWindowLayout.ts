import { useWindowDimensions } from 'react-native';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';

/** In dp at the default font size. */
const MIN_TALL_HEIGHT = 740;

export interface WindowLayout {
  isLandscape: boolean;
  /** Whether a photo and its text stand side by side. */
  isSideBySide: boolean;
  /** Whether the page's actions fit beside an open sentence sheet. */
  isTall: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTwoColumn = useIsTwoColumn();
  const isLandscape = width > height;
  return {
    isLandscape,
    isSideBySide: isTwoColumn || isLandscape,
    isTall: height / fontScale >= MIN_TALL_HEIGHT,
  };
}
