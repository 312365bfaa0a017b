import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { CapsuleTabBar } from './CapsuleTabBar';
import { TABS } from './tabs';

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <CapsuleTabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
