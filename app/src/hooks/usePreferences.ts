import { createContext } from 'react';
import { z } from 'zod';
import { LANGUAGES } from '../i18n/createI18n';
import { useRequiredContext } from './useRequiredContext';

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).default('ar'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferenceControls extends Preferences {
  direction: 'rtl' | 'ltr';
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export const PreferencesContext = createContext<PreferenceControls | null>(null);

export function usePreferences(): PreferenceControls {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
