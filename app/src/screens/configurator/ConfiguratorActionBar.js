import { calculateSubtotal } from '@showlane/domain/quotes/breakdown';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Row';
import { Sheet } from '../../components/layout/Sheet';
import { BarAmount } from '../../components/quotes/BarAmount';
import { PriceBreakdown } from '../../components/quotes/PriceBreakdown';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useColours } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';

const TotalButton = ({ pricing, onPress }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const total = formatMoney(pricing.total);

  return (
    <Touchable
      aria-label={t('configurator.showBreakdown', { total })}
      onPress={onPress}
      style={styles.total}
    >
      <AppText
        variant="caption"
        colour="secondary"
        style={pricing.campaign_id && styles.undiscounted}
      >
        {pricing.campaign_id
          ? formatMoney(calculateSubtotal(pricing.lines))
          : t('quotes.rows.total')}
      </AppText>
      <Row gap="xs">
        <BarAmount>{total}</BarAmount>
        <AppIcon icon={ChevronUp} />
      </Row>
    </Touchable>
  );
};

/** With `showsTotal`, the total opens the breakdown in a sheet, and Reset moves into that sheet. */
export const ConfiguratorActionBar = ({ pricing, showsTotal, onReset, onReview }) => {
  const { t } = useTranslation();
  const { divider } = useColours();
  const { formatMoney } = useFormatters();
  const askConfirmation = useConfirm();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);

  useAnnouncement(`${t('quotes.rows.total')} ${formatMoney(pricing.total)}`);

  const handleReset = async () => {
    setIsBreakdownOpen(false);
    const isConfirmed = await askConfirmation({
      title: t('configurator.resetTitle'),
      message: t('configurator.resetMessage'),
      confirmLabel: t('configurator.reset'),
      isDestructive: true,
    });
    if (isConfirmed) onReset();
  };

  const handleReview = () => {
    setIsBreakdownOpen(false);
    onReview();
  };

  const renderReviewButton = (style) => (
    <AppButton label={t('configurator.review')} onPress={handleReview} style={style} />
  );
  const resetButton = (
    <AppButton label={t('configurator.reset')} variant="secondary" onPress={handleReset} />
  );

  return (
    <Row gap="sm" justify="flex-end" style={[styles.bar, { borderColor: divider }]}>
      {showsTotal ? (
        <TotalButton pricing={pricing} onPress={() => setIsBreakdownOpen(true)} />
      ) : (
        resetButton
      )}
      {renderReviewButton(!showsTotal && styles.wideButton)}
      {isBreakdownOpen && (
        <Sheet
          title={pricing.title}
          subtitle={t('quotes.taxNote')}
          footer={
            <Row gap="sm">
              {resetButton}
              {renderReviewButton(styles.sheetButton)}
            </Row>
          }
          onClose={() => setIsBreakdownOpen(false)}
        >
          <PriceBreakdown pricing={pricing} />
        </Sheet>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexWrap: 'wrap',
    borderTopWidth: 1,
    paddingTop: SPACING.md,
    marginHorizontal: SPACING.lg,
  },
  total: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  undiscounted: { textDecorationLine: 'line-through' },
  sheetButton: { flexGrow: 1 },
  wideButton: { flexGrow: 1, maxWidth: 344 },
});
