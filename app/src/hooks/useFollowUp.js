import { useNavigation } from '@react-navigation/native';
import { isOpenItem, isTestDrive } from '@showlane/domain/activities/agendaItemState';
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
  const { getDayOffset } = useFormatters();
  const [sheetProps, setSheetProps] = useState(null);

  /** Opens the device's app, then offers to log it, completing a due activity of the same type. */
  async function contactProspect(prospect, type, agendaItems = []) {
    const address = type === 'email' ? prospect.email : prospect.phone;
    const activity = agendaItems.find(
      (item) => item.type === type && isOpenItem(item) && getDayOffset(item.due_at) <= 0,
    );
    if (await launchContact(type, address)) setSheetProps({ prospect, type, activity });
  }

  return {
    contactProspect,
    contactForActivity: (activity, type) =>
      contactProspect(getItemProspect(activity), type, [activity]),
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
