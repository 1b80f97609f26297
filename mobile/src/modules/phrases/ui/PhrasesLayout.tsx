import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function PhrasesLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* A link to a phrase replaces the open category instead of adding to the back stack. */}
      <Stack.Screen name="[categoryId]" dangerouslySingular={(routeName) => routeName} />
    </Stack>
  );
}
