import { Tabs } from 'expo-router/js-tabs';
import { use, useMemo, type ReactNode } from 'react';
import { ScreenSlots, useIsDesk } from '../ui';
import { guarded } from './guard';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const isDesk = useIsDesk();
  const outer = use(ScreenSlots);
  const slots = useMemo(() => ({ ...outer, back: undefined, aboveTabs: !isDesk }), [outer, isDesk]);
  return (
    <ScreenSlots value={slots}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
        tabBar={(props) => !isDesk && <TabBar {...props} />}
      />
    </ScreenSlots>
  );
}
