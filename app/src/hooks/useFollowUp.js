import { useNavigation } from '@react-navigation/native';
import { isTestDrive } from '@showlane/domain/activities/agendaItemState';
import { findActivityForContact } from '@showlane/domain/activities/findActivityForContact';
import { getCurrentDate } from '@showlane/domain/common/dates';
import { useState } from 'react';
import { CompleteActivitySheet } from '../components/activities/CompleteActivitySheet';
import { useContactLauncher } from './useContactLauncher';
import { useFormatters } from './useFormatters';

const getItemProspect = (item) => ({
  id: item.prospect_id,
  owner_id: item.user_id,
  name: item.prospect_name,
  phone: item.prospect_phone,
  email: item.prospect_email,
});

/** What a screen can do with prospects and agenda items. The screen renders `followUpSheet`. */
export function useFollowUp() {
  const navigation = useNavigation();
  const launchContact = useContactLauncher();
  const { timeZone } = useFormatters();
  const [sheetProps, setSheetProps] = useState(null);

  /** Opens the device's app, then offers to log it, against one of `agendaItems` if any fits. */
  async function contactProspect(prospect, type, agendaItems) {
    const address = type === 'email' ? prospect.email : prospect.phone;
    const activity = findActivityForContact(agendaItems, {
      prospectId: prospect.id,
      type,
      date: getCurrentDate(timeZone),
      timeZone,
    });
    if (await launchContact(type, address)) setSheetProps({ prospect, type, activity });
  }

  return {
    contactProspect,
    contactForActivity: (activity, type, agendaItems) =>
      contactProspect(getItemProspect(activity), type, agendaItems),
    completeActivity: (activity) =>
      setSheetProps({ prospect: getItemProspect(activity), activity }),
    openProspect: (prospectId) => navigation.navigate('ProspectDetail', { prospectId }),
    openAgendaItem: (item) =>
      isTestDrive(item)
        ? navigation.navigate('BookingDetail', { bookingId: item.id })
        : navigation.navigate('ProspectDetail', { prospectId: item.prospect_id }),
    followUpSheet: sheetProps && (
      <CompleteActivitySheet {...sheetProps} onClose={() => setSheetProps(null)} />
    ),
  };
}
