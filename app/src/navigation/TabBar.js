import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RAIL_WIDTH } from '../constants/layout';
import { COLOURS, RADIUS, SHADOWS, SPACING, SURFACE_COLOURS } from '../constants/theme';
import { SurfaceContext } from '../contexts/ThemeContext';
import { useLayout } from '../hooks/useLayout';
import { keepsTabBar } from './tabBarVisibility';
import { TabButton } from './TabButton';

/** Bottom tabs in a narrow window, and a side rail in a wide one. */
export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const { hasRail, isShort } = useLayout();

  // The stack listens for tabPress, and returns to its first screen when its tab is pressed again.
  const handleTabPress = (route, isSelected) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  };

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      icon={descriptors[route.key].options.tabBarIcon}
      label={t(`tabs.${route.name}`)}
      isSelected={index === state.index}
      onPress={() => handleTabPress(route, index === state.index)}
      style={!hasRail && styles.bottomButton}
    />
  ));

  if (hasRail) {
    const spacing = isShort ? SPACING.sm : SPACING.lg;
    return (
      <SurfaceContext value="dark">
        <View
          role="tablist"
          style={{
            width: RAIL_WIDTH + insets.left,
            paddingLeft: insets.left,
            paddingTop: insets.top,
          }}
        >
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ gap: spacing, paddingVertical: spacing }}
          >
            {buttons}
          </ScrollView>
        </View>
      </SurfaceContext>
    );
  }

  if (!keepsTabBar(getFocusedRouteNameFromRoute(state.routes[state.index]))) return null;

  return (
    <View style={styles.bottomGround}>
      <View
        role="tablist"
        style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
      >
        {buttons}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bottomGround: { backgroundColor: SURFACE_COLOURS.light.background },
  bottomBar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.tabBar,
    borderTopRightRadius: RADIUS.tabBar,
    backgroundColor: COLOURS.white,
    boxShadow: SHADOWS.tabBar,
  },
  bottomButton: { flex: 1 },
});
