import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 768;

export function useIsTwoColumn(): boolean {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
}
