import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { PickerButton } from '../../components/forms/PickerButton';
import { StockCarSheet } from './StockCarSheet';

/** Starts on the first of `reservedCars`. `onSelect` receives the chosen car's asking price. */
export const SoldUsedCarField = ({ control, reservedCars, onSelect }) => {
  const { t } = useTranslation();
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
      <PickerButton
        label={t('markWon.usedCar')}
        text={selectedCar && getUsedCarTitle(selectedCar)}
        placeholder={t('common.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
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
