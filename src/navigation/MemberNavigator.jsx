import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { useOutboxSync } from '../screens/Log/useOutboxSync';
import { usePurchaseRecovery } from '../screens/Membership/usePurchaseRecovery';
import { usePushRegistration } from '../screens/Notifications/usePushRegistration';
import { useTimeZoneSync } from '../screens/Profile/useTimeZoneSync';
import { usePendingRoute } from './deepLinks';
import { DrawerContent } from './DrawerContent';
import { memberRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const MAX_DRAWER_WIDTH = 316;

const MenuDrawer = createDrawerNavigator();

/** Mounts the hooks that run for as long as a member is signed in. */
function BackgroundTasks() {
  useLiveUpdates();
  useOutboxSync();
  usePurchaseRecovery();
  usePushRegistration();
  useTimeZoneSync();
  usePendingRoute(memberRoutes);
  return null;
}

export function MemberNavigator() {
  const { width } = useWindowDimensions();

  return (
    <>
      <MenuDrawer.Navigator
        drawerContent={({ navigation }) => (
          <DrawerContent navigation={navigation} />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          // The edge swipe belongs to the stacks' back gesture.
          swipeEnabled: false,
          drawerStyle: {
            width: Math.min(MAX_DRAWER_WIDTH, width - 40),
            borderTopRightRadius: 24,
            borderBottomRightRadius: 24,
            overflow: 'hidden',
          },
        }}
      >
        <MenuDrawer.Screen name="Tabs" component={TabNavigator} />
      </MenuDrawer.Navigator>
      <BackgroundTasks />
    </>
  );
}
