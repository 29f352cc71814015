import { useNavigation } from '@react-navigation/native';
import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { canReleaseReservation } from '@showlane/domain/stock/usedCarAccess';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ProspectPickerSheet } from '../../../components/prospects/ProspectPickerSheet';
import { useCurrentUser, usePermission } from '../../../contexts/AuthContext';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useReleaseUsedCar, useReserveUsedCar } from '../../../hooks/useUsedCars';
import { useToastCallbacks } from './useToastCallbacks';

/** Quotes, reserves and releases a car that is for sale. It asks who for, unless given `prospect`. */
export const SalesActionBar = ({ car, prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canSell = usePermission('writeProspects');
  const buildToastCallbacks = useToastCallbacks();
  const reservation = useReserveUsedCar(car.id);
  const release = useReleaseUsedCar(car.id);
  const confirmRelease = useConfirmedMutation(release);
  const [pendingAction, setPendingAction] = useState(null);

  const openQuote = ({ id }) =>
    navigation.navigate('QuoteReview', { prospectId: id, usedCarId: car.id });

  const reserveCar = ({ id, name }) =>
    reservation.mutate(id, buildToastCallbacks(t('stock.reservation.reserved', { name })));

  const runForProspect = (title, onSelect) =>
    prospect ? onSelect(prospect) : setPendingAction({ title, onSelect });

  const handleReleasePress = () =>
    confirmRelease({
      question: {
        title: t('stock.reservation.releaseTitle'),
        message: t('stock.reservation.releaseMessage'),
        confirmLabel: t('stock.reservation.confirmRelease'),
        isDestructive: true,
      },
      successMessage: t('stock.reservation.released'),
    });

  if (car.status === 'reserved') {
    if (!canReleaseReservation(user, car)) return null;
    return (
      <ActionBar>
        <AppButton
          variant="secondary"
          icon={BookmarkX}
          label={t('stock.reservation.release')}
          isBusy={release.isPending}
          onPress={handleReleasePress}
        />
        {car.reserved_prospect_id && (
          <AppButton
            icon={FileText}
            label={t('stock.detail.quote')}
            onPress={() => openQuote({ id: car.reserved_prospect_id })}
          />
        )}
      </ActionBar>
    );
  }

  if (!canSell) return null;
  return (
    <>
      <ActionBar>
        <AppButton
          variant="secondary"
          icon={FileText}
          label={t('stock.detail.quote')}
          onPress={() => runForProspect(t('stock.detail.quoteFor'), openQuote)}
        />
        <AppButton
          icon={Bookmark}
          label={t('stock.reservation.reserve')}
          isBusy={reservation.isPending}
          onPress={() => runForProspect(t('stock.reservation.reserveFor'), reserveCar)}
        />
      </ActionBar>
      {pendingAction && (
        <ProspectPickerSheet
          {...pendingAction}
          subtitle={getUsedCarTitle(car)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
};
