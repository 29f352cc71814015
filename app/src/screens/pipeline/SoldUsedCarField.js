import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import Car from 'lucide-react-native/icons/car';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { CarSummary } from '../sales/CarSummary';
import { StockCarSheet } from './StockCarSheet';

/** Starts on the first of `reservedCars`. `onSelect` receives the chosen car's asking price. */
export const SoldUsedCarField = ({ control, reservedCars, onSelect }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'used_car_id' });
  const { ref, value, onChange } = field;
  const [selectedCar, setSelectedCar] = useState(reservedCars[0]);
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = (car) => {
    setIsOpen(false);
    setSelectedCar(car);
    onChange(car.id);
    onSelect(car.asking);
  };

  return (
    <FieldFrame label={t('markWon.usedCar')} error={fieldState.error} focusRef={ref}>
      {selectedCar ? (
        <Card style={styles.card} isSelected onPress={() => setIsOpen(true)}>
          <CarSummary
            car={selectedCar}
            title={getUsedCarTitle(selectedCar)}
            caption={selectedCar.vin}
            price={formatPrice(selectedCar.asking)}
            trailing={<AppIcon icon={ChevronDown} colour="secondary" />}
          />
        </Card>
      ) : (
        <RowGroup>
          <ListRow
            hasChevron
            title={t('markWon.chooseFromStock')}
            leading={<IconTile icon={Car} tone="violet" />}
            onPress={() => setIsOpen(true)}
          />
        </RowGroup>
      )}
      {isOpen && (
        <StockCarSheet
          reservedCars={reservedCars}
          selectedId={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
