// Named exports load lazily on the phone, so the app's start-up evaluates only `createI18nInstance`.
export { createI18nInstance } from './createI18nInstance';
export { getTranslator, listTranslators, type PrintTranslator, type ReportTranslator } from './translator';
