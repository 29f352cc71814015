import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../contexts/AuthContext';

/**
 * Sends the outbox and reconciles the calendar at start, on reconnect, on return to the
 * foreground, and after any other write, which may have booked or cancelled an appointment.
 */
export function useSyncTriggers() {
  const { outbox, calendarSync, queryClient } = useSession();

  useEffect(() => {
    // A queued edit would otherwise keep the event of an activity that was cancelled elsewhere.
    const runSync = () => outbox.flushOutbox().then(calendarSync.syncCalendar);

    const unsubscribers = [
      onlineManager.subscribe((isOnline) => isOnline && runSync()),
      focusManager.subscribe((isFocused) => isFocused && runSync()),
      queryClient
        .getMutationCache()
        .subscribe(({ action }) => action?.type === 'success' && runSync()),
    ];
    runSync();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [outbox, calendarSync, queryClient]);
}
