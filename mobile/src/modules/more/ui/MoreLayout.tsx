import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function MoreLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
