import { useEffect } from 'react';
import { usePlatform } from '../../hooks/usePlatform';

/** Asks for the notification permission once the user is looking at a cheque that will need a reminder. */
export function useReminderPermission(hasOutstandingCheque: boolean): void {
  const { notifications } = usePlatform();
  useEffect(() => {
    if (hasOutstandingCheque) notifications.requestPermission().catch(console.error);
  }, [hasOutstandingCheque, notifications]);
}
