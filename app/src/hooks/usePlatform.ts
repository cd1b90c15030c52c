import { createContext } from 'react';
import type { AppPlatform } from '../platform/appPlatform';
import { useRequiredContext } from './useRequiredContext';

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
