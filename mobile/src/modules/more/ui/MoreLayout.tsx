import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function MoreLayout(): ReactNode {
  // From iOS 26, a swipe anywhere goes back by default. Sliders and swipeable rows need it.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
