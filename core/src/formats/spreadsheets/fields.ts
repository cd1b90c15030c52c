import type { spreadsheetText } from '../i18n/en';

export type TableKind = keyof typeof spreadsheetText.kinds;
export type Field = keyof typeof spreadsheetText.fields;
export type Choice = keyof typeof spreadsheetText.choices;
