import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ListingsScreen } from '@/app/listings/listings-screen';
import { TabBar } from '@/app/navigation/tab-bar';
import { NetworkScreen } from '@/app/network/network-screen';
import { OwnProfileScreen } from '@/app/profiles/own-profile-screen';
import { MyShootsScreen } from '@/app/shoots/my-shoots-screen';
import { OfflineSync } from '@/components/offline/offline-sync';
import { useDeviceNotifications } from '@/hooks/notifications/use-device-notifications';
import type { TabParamList } from '@/lib/navigation/routes';

const Tabs = createBottomTabNavigator<TabParamList>();

/** Mounted for the whole signed-in session, so it also hosts the session-long effects. */
export function TabNavigator() {
  useDeviceNotifications();
  return (
    <>
      <OfflineSync />
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Listings" component={ListingsScreen} />
        <Tabs.Screen name="MyShoots" component={MyShootsScreen} />
        <Tabs.Screen name="Network" component={NetworkScreen} />
        <Tabs.Screen name="OwnProfile" component={OwnProfileScreen} />
      </Tabs.Navigator>
    </>
  );
}
