import type { Language } from '@retail/common/api';
import { isolateLeftToRight } from '@retail/common/text';
import { compact } from 'es-toolkit';
import { getTranslator } from '../i18n';
import type { printText } from '../i18n/en';
import { isolateUserText } from '../userText';

export interface PrintLetterhead {
  businessName: string;
  taxNumber: string;
  address: string;
  phone: string;
  footer: string;
  /** A `data:` URI in base64. */
  logoUri: string | null;
}

export interface PrintRow {
  label: string;
  value: string;
  /** `total` marks the document's main amount. */
  emphasis?: 'bold' | 'total';
}

export interface PrintSection {
  title?: string;
  rows: PrintRow[];
}

export interface PrintLine {
  name: string;
  /** The number and its unit. */
  quantity: string;
  unitPrice: string;
  amount: string;
  /** Bonus, discount and batches. */
  details: string[];
  /** Present in every line of an invoice that has VAT. */
  vat?: { rate: string; amount: string };
}

export type PrintMark = keyof typeof printText.marks;

/** A document's content, formatted in one language. */
export interface DocumentContent {
  title: string;
  number: string | null;
  marks: PrintMark[];
  fields: PrintRow[];
  lines: PrintLine[];
  sections: PrintSection[];
  note: string;
  signatureLabel?: string;
  barcode?: string | null;
  qrText?: string;
}

/** The input of both the receipt renderer and the A4 renderer. */
export interface PrintableDocument extends DocumentContent {
  language: Language;
  letterhead: PrintLetterhead;
}

/** Returns the lines that are printed below the business name. */
export function listLetterheadDetails({ address, phone, taxNumber }: PrintLetterhead, language: Language): string[] {
  const t = getTranslator(language, 'printText');
  return compact([
    isolateUserText(address),
    phone && `${t('phone')} ${isolateLeftToRight(phone)}`,
    taxNumber && `${t('taxNumber')} ${isolateLeftToRight(taxNumber)}`,
  ]);
}
