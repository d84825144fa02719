import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { useLayout } from '@/components/ui/useLayout';

export default function TabsLayout(): ReactNode {
  const { isWide } = useLayout();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    />
  );
}
