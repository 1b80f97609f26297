import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { isOpenedFromTranslate } from '../../../components/translation/contentLinks';
import { TabBar, TABS } from './TabBar';

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        // Otherwise each link from Translate would add another screen to the More stack.
        popToTopOnBlur: isOpenedFromTranslate(route),
      })}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
