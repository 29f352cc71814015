import { StyleSheet } from 'react-native';
import { VehicleStage } from '../../components/quotes/VehicleStage';
import { SHADOWS } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useValidityBadge } from './useValidityBadge';

/** The car of a quote or pricing, with its validity. */
export const QuoteStage = ({ pricing }) => {
  const { isWide, isShort } = useLayout();
  const { label, tone } = useValidityBadge(pricing);

  return (
    <VehicleStage
      bodyStyle={pricing.body_style}
      colourHex={pricing.colour_hex}
      badge={{ label, tone }}
      style={[styles.stage, isWide && !isShort && styles.largeStage]}
    />
  );
};

const styles = StyleSheet.create({
  stage: { aspectRatio: 2.4, boxShadow: SHADOWS.card },
  largeStage: { aspectRatio: 1.7 },
});
