import Columns2 from 'lucide-react-native/icons/columns-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../../components/common/RoundButton';
import { Column } from '../../components/layout/Column';
import { ScreenShell } from '../../components/layout/ScreenShell';
import { PriceBreakdown } from '../../components/quotes/PriceBreakdown';
import { PricingNotices } from '../../components/quotes/PricingNotices';
import { RADIUS, SPACING } from '../../constants/theme';
import { useProspectSubtitle } from '../../hooks/useProspectSubtitle';
import { useWindowShape } from '../../hooks/useWindowShape';
import { ConfiguratorActionBar } from './ConfiguratorActionBar';
import { ConfiguratorStage } from './ConfiguratorStage';
import { OptionSections } from './options/OptionSections';
import { useConfiguration } from './useConfiguration';

const OPTIONS_PANE_WIDTH = 420;

// It follows its end as lines are added, so that the total never scrolls out of view.
const BreakdownPane = ({ pricing, style }) => {
  const scrollRef = useRef(null);
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={style}
    >
      <PriceBreakdown pricing={pricing} />
    </ScrollView>
  );
};

/**
 * The car stays in view while the options scroll: above them in portrait, and beside them in
 * landscape. A tablet also has room for the price breakdown.
 */
export const Configurator = ({ prospectId, onCompare, onReview, ...configurationProps }) => {
  const { model, revisedQuote, onChange } = configurationProps;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape, isLarge } = useWindowShape();
  const subtitle = useProspectSubtitle(prospectId);
  const {
    options,
    pricing,
    isRetained,
    unavailableLines,
    priceOptions,
    toggleOption,
    resetOptions,
  } = useConfiguration(configurationProps);

  const handleReview = () => {
    onChange(pricing);
    onReview(pricing);
  };

  return (
    <ScreenShell
      title={model.name}
      subtitle={subtitle}
      offlineBehaviour={prospectId ? 'draft' : 'readable'}
      actions={<RoundButton icon={Columns2} label={t('comparison.title')} onPress={onCompare} />}
    >
      <View
        style={[
          styles.fill,
          isLandscape && styles.sideBySide,
          { paddingBottom: Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        <Column style={isLandscape ? styles.carPaneBeside : styles.carPaneAbove}>
          <ConfiguratorStage
            model={model}
            pricing={pricing}
            isLarge={isLarge}
            fillsPane={isLandscape}
          />
          {isLarge && isLandscape && (
            <BreakdownPane pricing={pricing} style={styles.breakdownBelowCar} />
          )}
        </Column>
        <View style={isLandscape ? styles.optionsPaneBeside : styles.fill}>
          <View style={[styles.fill, styles.sideBySide]}>
            <ScrollView style={styles.fill} contentContainerStyle={styles.options}>
              <PricingNotices
                pricing={pricing}
                revisedQuote={revisedQuote}
                isRetained={isRetained}
                unavailableLines={unavailableLines}
              />
              <OptionSections
                model={model}
                selectedOptions={options}
                priceOptions={priceOptions}
                onToggle={toggleOption}
              />
            </ScrollView>
            {isLarge && !isLandscape && (
              <BreakdownPane pricing={pricing} style={styles.breakdownBesideOptions} />
            )}
          </View>
          <ConfiguratorActionBar
            pricing={pricing}
            showsTotal={!isLarge}
            onReset={resetOptions}
            onReview={handleReview}
          />
        </View>
      </View>
    </ScreenShell>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  carPaneAbove: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  carPaneBeside: { flex: 1, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  optionsPaneBeside: { width: OPTIONS_PANE_WIDTH, maxWidth: '60%' },
  options: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  breakdownBelowCar: { flexGrow: 0, maxHeight: '48%', borderRadius: RADIUS.card },
  breakdownBesideOptions: { flexGrow: 0, width: '42%', marginRight: SPACING.lg },
});
