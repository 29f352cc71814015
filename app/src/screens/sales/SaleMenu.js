import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/layout/MenuButton';
import { usePermission } from '../../contexts/AuthContext';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useUpdateSale } from '../../hooks/useSales';
import { SaleCorrectionSheet } from './SaleCorrectionSheet';

export const SaleMenu = ({ sale, onEditRegistration }) => {
  const { t } = useTranslation();
  const canCorrect = usePermission('manageProspects');
  const confirmUpdate = useConfirmedMutation(useUpdateSale(sale.id));
  const [isCorrecting, setIsCorrecting] = useState(false);

  const handleRemoveRegistration = () =>
    confirmUpdate({
      question: {
        title: t('sales.removeRegistrationTitle'),
        message: t('sales.removeRegistrationMessage'),
        confirmLabel: t('sales.removeRegistration'),
        isDestructive: true,
      },
      variables: { registered_at: null },
      successMessage: t('sales.registrationRemoved'),
    });

  const items = [
    canCorrect && {
      icon: Pencil,
      label: t('sales.correct'),
      description: t('sales.correctDescription'),
      onPress: () => setIsCorrecting(true),
    },
    sale.registered_at && {
      icon: CalendarCog,
      label: t('sales.changeRegistration'),
      onPress: onEditRegistration,
    },
    sale.registered_at && {
      icon: CalendarX,
      label: t('sales.removeRegistration'),
      tone: 'danger',
      onPress: handleRemoveRegistration,
    },
  ];

  return (
    <>
      <MenuButton title={sale.title} items={items} />
      {isCorrecting && <SaleCorrectionSheet sale={sale} onClose={() => setIsCorrecting(false)} />}
    </>
  );
};
