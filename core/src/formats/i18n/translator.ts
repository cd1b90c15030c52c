import type { Language } from '@retail/common/api';
import { memoize, once } from 'es-toolkit';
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

// Core has its own instance because sync-host and background jobs print and export without the app's.
const getInstance = once(() => createI18nInstance({ resources: { ar, en } }));

interface TranslationRequest {
  language: Language;
  namespace: keyof FormatResources;
  /** The key and options that were passed to `t`. */
  parameters: unknown[];
}

/** `TFunction` without its typed keys. */
type Translate = (...parameters: unknown[]) => unknown;

// A journal export translates the same few keys for every row. Without this cache, i18next doubles its duration.
const translateCached = memoize(
  ({ language, namespace, parameters }: TranslationRequest) =>
    (getInstance().getFixedT(language, namespace) as unknown as Translate)(...parameters),
  { getCacheKey: (request) => JSON.stringify(request) },
);

/** Returns the `t` function of one of core's namespaces. The app's own i18next instance does not load them. */
export function getTranslator<Namespace extends keyof FormatResources>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  const translate: Translate = (...parameters) => translateCached({ language, namespace, parameters });
  return translate as unknown as TFunction<Namespace>;
}

/** One translator for each language, for recognizing text in a file whose language is unknown. */
export function listTranslators<Namespace extends keyof FormatResources>(namespace: Namespace): TFunction<Namespace>[] {
  return [getTranslator('ar', namespace), getTranslator('en', namespace)];
}
