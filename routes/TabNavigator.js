import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TripChoicePanel } from '../components/trips/TripChoicePanel.js';
import { AlertsScreen } from '../screens/AlertsScreen.js';
import { LiveScreen } from '../screens/LiveScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { TripsScreen } from '../screens/TripsScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        <Tab.Screen name="Trips" component={TripsScreen} />
        <Tab.Screen name="Live" component={LiveScreen} />
        <Tab.Screen name="Alerts" component={AlertsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <TripChoicePanel />
    </>
  );
}
