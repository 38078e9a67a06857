import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/tab-bar';
import { useLaunchReopening } from '@/hooks/use-launch-reopening';

export default function TabsLayout(): ReactNode {
  useLaunchReopening();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
