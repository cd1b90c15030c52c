import { ar } from './ar';
import { en } from './en';

/** The text that files, the app and the command line share. */
export const SPREADSHEET_LABELS = { ar, en };

export type TableKind = keyof typeof en.kinds;
export type Field = keyof typeof en.fields;
export type Choice = keyof typeof en.choices;
