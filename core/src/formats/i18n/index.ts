export * from './createI18nInstance';
export * from './translator';
