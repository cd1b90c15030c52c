import type { CorePlatform } from '@retail/core/platform';
import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Camera } from './camera';
import type { DatePickerComponent } from './datePicker';

/** Everything that touches the device. Each entry point constructs it and passes it to `App`. */
export interface AppPlatform extends CorePlatform {
  camera: Camera;
  DatePicker: DatePickerComponent;
  /** Restarts the app if its layout direction differs, since React Native fixes the direction at launch. */
  applyLayoutDirection(direction: 'rtl' | 'ltr'): void;
}

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
