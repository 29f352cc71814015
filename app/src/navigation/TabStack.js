import { createStackNavigator } from '@react-navigation/stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIST_PANE_WIDTH, RAIL_WIDTH } from '../constants/layout';
import { useLayout } from '../hooks/useLayout';
import { NothingSelectedScreen } from './NothingSelectedScreen';
import { Pane } from './Pane';
import { ALL_ROUTES } from './routes/allRoutes';
import { keepsTabBar, TAB_ROOT_ROUTE } from './tabBarVisibility';
import { TabLayout } from './TabLayout';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();
const PANE_ROUTES = ALL_ROUTES.filter((route) => !route.isFullWindow);

export const TabStack = ({ tab }) => {
  const insets = useSafeAreaInsets();
  const { hasRail, isSplit } = useLayout();
  const stackOptions = useStackOptions();
  const hasListPane = isSplit && Boolean(tab.isList);
  const rootScreen = <tab.RootScreen />;
  const reservedWidth =
    insets.left + insets.right + (hasRail ? RAIL_WIDTH : 0) + (hasListPane ? LIST_PANE_WIDTH : 0);

  const renderLayout = ({ state, navigation, children }) => (
    <TabLayout listPane={hasListPane && rootScreen} state={state} navigation={navigation}>
      {children}
    </TabLayout>
  );

  const renderScreenLayout = ({ route, navigation, children }) => (
    <Pane
      reservedWidth={reservedWidth}
      isBesideList={hasListPane && navigation.getState().routes[1]?.key === route.key}
      isAboveTabBar={!hasRail && keepsTabBar(route.name)}
    >
      {children}
    </Pane>
  );

  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      layout={renderLayout}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name={TAB_ROOT_ROUTE}>
        {() => (hasListPane ? <NothingSelectedScreen tab={tab} /> : rootScreen)}
      </Stack.Screen>
      {PANE_ROUTES.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};
