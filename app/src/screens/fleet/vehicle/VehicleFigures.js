import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { useFleetFormatters } from '../useFleetFormatters';

const Figure = ({ label, value }) => (
  <Card accessible isPadded={false} style={styles.figure}>
    <AppText variant="caption" colour="secondary">
      {label}
    </AppText>
    <AppText variant="row">{value}</AppText>
  </Card>
);

/** A vehicle's kind, mileage and fuel level, for the hero of its screen. */
export const VehicleFigures = ({ vehicle }) => {
  const { t } = useTranslation();
  const { formatMileage, formatPercent } = useFleetFormatters();

  return (
    <Row gap="sm" align="stretch" style={styles.row}>
      <Figure label={t('fleet.vehicle.kind')} value={t(`fleet.kinds.${vehicle.kind}`)} />
      <Figure label={t('fleet.mileage')} value={formatMileage(vehicle.mileage_km)} />
      {vehicle.fuel_level !== null && (
        <Figure label={t('fleet.fuel.shortLabel')} value={formatPercent(vehicle.fuel_level)} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  figure: { flexGrow: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
});
