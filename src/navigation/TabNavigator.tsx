import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ReminderScheduler } from '../components/reminders/ReminderScheduler';
import { ClaimsScreen } from '../screens/claims/ClaimsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PatientsScreen } from '../screens/patients/PatientsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Patients" component={PatientsScreen} />
        <Tabs.Screen name="Claims" component={ClaimsScreen} />
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
      <ReminderScheduler />
    </>
  );
}
