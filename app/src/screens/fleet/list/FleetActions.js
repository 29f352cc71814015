import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { DatePicker } from '../../../components/forms/DatePicker';
import { MenuButton } from '../../../components/layout/MenuButton';
import { usePermission } from '../../../contexts/AuthContext';
import { useTabList } from '../../../contexts/TabListContext';

/** The Fleet tab's header buttons, for the listed `kind` and `date`. */
export const FleetActions = ({ kind, date, onDateChange }) => {
  const { t } = useTranslation();
  const { openDetail } = useTabList();
  const canWriteBookings = usePermission('writeBookings');
  const canManageFleet = usePermission('manageFleet');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const managerItems = [
    { icon: Car, label: t('fleet.addVehicle'), onPress: () => openDetail('VehicleForm', { kind }) },
    {
      icon: Archive,
      label: t('fleet.inactive.title'),
      onPress: () => openDetail('InactiveVehicleList'),
    },
  ];

  return (
    <>
      {canManageFleet && <MenuButton title={t('fleet.manage')} items={managerItems} />}
      <RoundButton
        icon={Calendar}
        label={t('fleet.day.choose')}
        onPress={() => setIsPickerOpen(true)}
      />
      {canWriteBookings && (
        <RoundButton
          icon={Plus}
          label={t('fleet.newBooking')}
          variant="accent"
          onPress={() => openDetail('BookingForm', { kind, date })}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={t('fleet.day.choose')}
          value={date}
          onSelect={onDateChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
