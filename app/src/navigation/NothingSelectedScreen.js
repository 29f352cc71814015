import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../components/feedback/EmptyState';
import { ScreenBody } from '../components/layout/ScreenBody';
import { SPACING } from '../constants/theme';

export const NothingSelectedScreen = ({ tab }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + SPACING.md,
    paddingRight: Math.max(insets.right, SPACING.md),
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <ScreenBody>
        <EmptyState
          icon={tab.icon}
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
