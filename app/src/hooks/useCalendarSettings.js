import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';

/** `data` is `{ isEnabled, calendarId, permission, calendars }` for this device. */
export function useCalendarSettings() {
  const { calendar } = useServices();
  const { calendarSync } = useSession();

  async function readCalendarSettings() {
    const permission = await calendar.getPermission();
    const calendars = permission === 'granted' ? await calendar.listWritableCalendars() : [];
    return { ...(await calendarSync.readSettings()), permission, calendars };
  }

  return useQuery({
    queryKey: ['calendar-settings'],
    queryFn: readCalendarSettings,
    networkMode: 'always',
    staleTime: 0,
  });
}

export const useChangeCalendarSettings = () =>
  useMutation({ mutationFn: useSession().calendarSync.changeSettings });

export const useRequestCalendarPermission = () =>
  useMutation({ mutationFn: useServices().calendar.requestPermission });
