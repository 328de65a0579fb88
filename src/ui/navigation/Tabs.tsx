import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../hooks/appContext';
import { Icon } from '../primitives/Icon';
import { ChartScreen } from '../screens/chart/ChartScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { usePalette } from '../theme/theme';
import { SPACE, TYPE } from '../theme/tokens';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Dashboard: 'home', Chart: 'chart', History: 'list', Settings: 'settings' } as const;
const BAR_HEIGHT = 62;

export function Tabs() {
  const { t } = useWords();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({ color }) => <Icon name={ICONS[route.name]} colour={color} size={22} />,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: TYPE.small.fontFamily,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: SPACE.xs,
          backgroundColor: palette.tabBar,
          borderColor: palette.border,
        },
      })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Chart" component={ChartScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
