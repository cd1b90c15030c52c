import { useEffect } from 'react';
import { usePlatform } from '../../hooks/usePlatform';

/** Requests the notification permission, which due-date reminders need, when `hasOutstandingCheque` becomes true. */
export function useReminderPermission(hasOutstandingCheque: boolean): void {
  const { notifications } = usePlatform();
  useEffect(() => {
    if (hasOutstandingCheque) notifications.requestPermission().catch(console.error);
  }, [hasOutstandingCheque, notifications]);
}
