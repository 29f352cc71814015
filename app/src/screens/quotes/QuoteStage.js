import { StyleSheet } from 'react-native';
import { VehicleStage } from '../../components/quotes/VehicleStage';
import { SHADOWS } from '../../constants/theme';
import { useWindowShape } from '../../hooks/useWindowShape';
import { useValidityBadge } from './useValidityBadge';

/** The car of a quote or pricing, with its validity. */
export const QuoteStage = ({ pricing }) => {
  const { label, tone } = useValidityBadge(pricing);
  const { isLarge, isLandscape } = useWindowShape();
  return (
    <VehicleStage
      bodyStyle={pricing.body_style}
      colourHex={pricing.colour_hex}
      badge={{ label, tone }}
      style={[styles.stage, isLarge && isLandscape && styles.tallStage]}
    />
  );
};

const styles = StyleSheet.create({
  stage: { width: '100%', aspectRatio: 2.3, boxShadow: SHADOWS.card },
  tallStage: { aspectRatio: 1.8 },
});
