import type { ReactElement } from 'react';
import { usePlatform } from '../hooks/usePlatform';
import { useLock } from '../hooks/useSession';
import type { DatePickerProps } from '../platform/datePicker';

/** The system's date picker, open while it is mounted. */
export function DatePicker(props: DatePickerProps): ReactElement | null {
  const platform = usePlatform();
  const { isLocked } = useLock();
  // Android's date dialog is a window of its own, which the lock screen cannot cover.
  return isLocked ? null : <platform.DatePicker {...props} />;
}
