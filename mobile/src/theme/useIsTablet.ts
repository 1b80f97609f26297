import { useWindowDimensions } from 'react-native';

const MIN_TABLET_EDGE = 600;

/** Unlike `useIsTwoColumn`, it is false for a phone in landscape. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_EDGE;
}
