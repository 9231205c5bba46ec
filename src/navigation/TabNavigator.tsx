import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgesScreen } from '@/screens/badges/BadgesScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { IconName } from '@/ui/icons/iconName';
import { TabBar } from '@/ui/TabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-variant',
  History: 'chart-box',
  Badges: 'medal',
  Library: 'book-open-page-variant',
  Settings: 'cog',
};

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const routeNames = state.routeNames as (keyof TabRoutes)[];
  const items = routeNames.map((name) => ({ label: t(`tabs.${name}`), icon: TAB_ICONS[name] }));

  function selectTab(index: number): void {
    navigation.navigate(routeNames[index] ?? 'Home');
  }

  return <TabBar items={items} activeIndex={state.index} onSelect={selectTab} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Badges" component={BadgesScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
