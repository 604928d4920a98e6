import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { getTabRootName, TAB_NAMES } from './openRoute';
import { memberRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const BottomTabs = createBottomTabNavigator();

/** Reserves the tab bar's space. The bar floats, so hiding it does not resize the stack. */
function TabRootLayout({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingBottom: TAB_BAR_HEIGHT + insets.bottom }}>
      <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const detailRoutes = memberRoutes.filter(route => !route.isTab);

// Every stack holds every detail screen, so that Back returns to the tab that opened it.
const tabs = TAB_NAMES.map(name => ({
  name,
  routes: [
    {
      ...memberRoutes.find(route => route.name === name),
      name: getTabRootName(name),
      layout: ({ children }) => <TabRootLayout>{children}</TabRootLayout>,
    },
    ...detailRoutes,
  ],
}));

export function TabNavigator() {
  return (
    <BottomTabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}
    >
      {tabs.map(({ name, routes }) => (
        <BottomTabs.Screen key={name} name={name}>
          {() => <RouteStack routes={routes} />}
        </BottomTabs.Screen>
      ))}
    </BottomTabs.Navigator>
  );
}
