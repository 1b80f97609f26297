import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns one safe-area inset for both sides, because `left` and `right` styles swap under RTL. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}
