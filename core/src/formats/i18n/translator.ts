import type { Language } from '@retail/common/api';
import { once } from 'es-toolkit';
import type { TFunction } from 'i18next';
import * as ar from './ar';
import { createI18nInstance } from './createI18nInstance';
import * as en from './en';

type FormatResources = typeof en;

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface ResourceNamespaceMap extends FormatResources {}
}

export type PrintTranslator = TFunction<'printText'>;
export type ReportTranslator = TFunction<'reportText'>;

/** The text of printouts and exchanged files, by language and i18next namespace. */
export const FORMAT_RESOURCES: Record<Language, FormatResources> = { ar, en };

// Core has its own instance because sync-host and background jobs print and export without the app's.
const getInstance = once(() => createI18nInstance({ resources: FORMAT_RESOURCES }));

export function getTranslator<Namespace extends keyof FormatResources>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  return getInstance().getFixedT(language, namespace);
}

/** One translator for each language, for recognizing text in a file whose language is unknown. */
export function listTranslators<Namespace extends keyof FormatResources>(namespace: Namespace): TFunction<Namespace>[] {
  return [getTranslator('ar', namespace), getTranslator('en', namespace)];
}
