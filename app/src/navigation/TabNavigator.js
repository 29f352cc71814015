import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCurrentUser } from '../contexts/AuthContext';
import { useLayout } from '../hooks/useLayout';
import { TabBar } from './TabBar';
import { listTabs } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

export const TabNavigator = () => {
  const { role } = useCurrentUser();
  const { hasRail } = useLayout();

  return (
    <Tabs.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      {listTabs(role).map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} options={{ tabBarIcon: tab.icon }}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
