import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../components/feedback/EmptyState';
import { ScreenBody } from '../components/layout/ScreenBody';
import { VehicleLineup } from '../components/vehicles/VehicleLineup';
import { SPACING } from '../constants/theme';

const BODY_STYLE_BY_TAB = { StockTab: 'hatchback', FleetTab: 'suv', MoreTab: 'coupe' };

export const NothingSelectedScreen = ({ tab }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bodyStyle = BODY_STYLE_BY_TAB[tab.name];
  const safeArea = {
    paddingTop: insets.top + SPACING.md,
    paddingRight: Math.max(insets.right, SPACING.md),
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <ScreenBody>
        <EmptyState
          icon={tab.icon}
          artwork={bodyStyle && <VehicleLineup bodyStyle={bodyStyle} />}
          title={t(`nothingSelected.${tab.name}.title`)}
          message={t(`nothingSelected.${tab.name}.message`)}
        />
      </ScreenBody>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
