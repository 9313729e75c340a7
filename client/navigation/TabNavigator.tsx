import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useDiarySync } from '@/hooks/useDiarySync';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';
import { VenuesScreen } from '@/screens/venues/VenuesScreen';
import type { TabParams } from '@/types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useDiarySync();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Venues" component={VenuesScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
    </Tab.Navigator>
  );
}
