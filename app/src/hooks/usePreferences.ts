import type { SecureStorage } from '@retail/core/platform';
import { createContext } from 'react';
import { z } from 'zod';
import { LANGUAGES } from '../i18n/createI18n';
import { useRequiredContext } from './useRequiredContext';

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).default('ar'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

// Preferences are stored outside the database: they apply before it opens, and to every business on the phone.
const STORAGE_KEY = 'preferences';

export async function loadPreferences(storage: SecureStorage): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function savePreferences(storage: SecureStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

export interface PreferenceControls extends Preferences {
  direction: 'rtl' | 'ltr';
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export const PreferencesContext = createContext<PreferenceControls | null>(null);

export function usePreferences(): PreferenceControls {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
