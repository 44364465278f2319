import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type IconComponent } from '../components';
import type { HomeTabParams } from '../routes';
import { ContestsScreen } from '../screens/contests/ContestsScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { useCardRevealOnFocus } from '../screens/rewards/useCardRevealOnFocus';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Tabs = createBottomTabNavigator<HomeTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

type IconRenderer = (props: { color: string; size: number }) => ReactElement;

function createIconRenderer(TabIcon: IconComponent): IconRenderer {
  return ({ color, size }) => <TabIcon color={color} size={size} />;
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  useCardRevealOnFocus();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Learn"
        component={LearnScreen}
        options={{ title: t('common.tabs.learn'), tabBarIcon: createIconRenderer(BookOpen) }}
      />
      <Tabs.Screen
        name="Contests"
        component={ContestsScreen}
        options={{ title: t('common.tabs.contests'), tabBarIcon: createIconRenderer(Trophy) }}
      />
      <Tabs.Screen
        name="Rewards"
        component={RewardsScreen}
        options={{ title: t('common.tabs.rewards'), tabBarIcon: createIconRenderer(Award) }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings'), tabBarIcon: createIconRenderer(Settings) }}
      />
    </Tabs.Navigator>
  );
}
