import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type IconComponent } from '../components';
import type { HomeTabParams } from '../routes';
import { LearnScreen } from '../screens/learn/LearnScreen';

const Tabs = createBottomTabNavigator<HomeTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function createIconRenderer(TabIcon: IconComponent) {
  return ({ color, size }: { color: string; size: number }): ReactElement => (
    <TabIcon color={color} size={size} />
  );
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Learn"
        component={LearnScreen}
        options={{ title: t('common.tabs.learn'), tabBarIcon: createIconRenderer(BookOpen) }}
      />
    </Tabs.Navigator>
  );
}
