import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useRecordId } from '../../../hooks/useRecordId';
import { getDuplicateCar, useCreateUsedCar, useRestockUsedCar } from '../../../hooks/useUsedCars';

/**
 * `saveArrival(values)` restocks `soldCarId` if given, and otherwise creates a car. When the VIN
 * turns out to be a sold car's, it offers to restock that one.
 */
export function useSaveArrival(soldCarId) {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const newCarId = useRecordId();
  const creation = useCreateUsedCar();
  const restock = useRestockUsedCar();

  const confirmRestock = (car) =>
    askConfirmation({
      title: t('stock.restock.title'),
      message: t('stock.restock.message', { car: getUsedCarTitle(car) }),
      confirmLabel: t('stock.restock.confirm'),
    });

  async function saveArrival(values) {
    if (soldCarId) return restock.mutateAsync({ ...values, id: soldCarId });
    try {
      return await creation.mutateAsync({ ...values, id: newCarId });
    } catch (error) {
      const storedCar = getDuplicateCar(error);
      if (storedCar?.status !== 'sold' || !(await confirmRestock(storedCar))) throw error;
      // A body style or colour that was left blank keeps its stored value.
      return restock.mutateAsync({ ...omitBy(values, isNil), id: storedCar.id });
    }
  }

  return { saveArrival, duplicateCar: getDuplicateCar(creation.error) };
}
