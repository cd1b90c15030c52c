import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createI18nInstance } from '@retail/core/formats/i18n';
import type { i18n, ResourceLanguage } from 'i18next';
import * as ar from './ar';
import * as en from './en';

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

/** Sections that several areas contribute to. Each is joined into a namespace of the same name. */
type SharedSection = 'errors' | 'documentTypes';
type Area = object & Partial<Record<SharedSection, object>>;
type SectionKey<Areas, Section extends SharedSection> =
  Areas extends Record<Section, infer Texts> ? keyof Texts : never;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & {
      [Section in SharedSection]: Record<SectionKey<(typeof en)[keyof typeof en], Section>, string>;
    };
  }
}

function buildResources(areas: Record<string, Area>): ResourceLanguage {
  const joinSections = (section: SharedSection): object =>
    Object.fromEntries(Object.values(areas).flatMap((area) => Object.entries(area[section] ?? {})));
  return { ...areas, errors: joinSections('errors'), documentTypes: joinSections('documentTypes') };
}

export function createI18n(language: Language): i18n {
  const resources = buildResources(language === 'ar' ? ar : en);
  return createI18nInstance({ lng: language, defaultNS: 'common', resources: { [language]: resources } });
}
