import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../components/ui/Icon';
import { useOpenCalls } from '../hooks/calls';
import { CallsScreen } from '../screens/calls/CallsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { TableMapScreen } from '../screens/tables/TableMapScreen';
import { TabBar } from './TabBar';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const waitingCount = useOpenCalls().length;
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Tables"
        component={TableMapScreen}
        options={createTabOptions(t('tables.title'), 'grid', 'grid-outline')}
      />
      <Tabs.Screen
        name="Calls"
        component={CallsScreen}
        options={{
          ...createTabOptions(t('calls.title'), 'notifications', 'notifications-outline'),
          ...(waitingCount > 0 && {
            tabBarBadge: waitingCount,
            tabBarAccessibilityLabel: t('calls.tabLabel', { waitingCount }),
          }),
        }}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('history.title'), 'time', 'time-outline')}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions(
          t('settings.title'),
          'ellipsis-horizontal-circle',
          'ellipsis-horizontal-circle-outline',
        )}
      />
    </Tabs.Navigator>
  );
}

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={22}
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
  };
}
