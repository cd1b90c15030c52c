import { normalizeSearchText } from '@retail/common/text';
import { minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { Cell, Row } from './geometry';

/** The words of common headings and labels. Shorter ones would match too much. */
const LABEL_WORDS = [
  'رقم الرقم فاتورة الفاتورة القائمة تاريخ التاريخ الإصدار الاستحقاق الانتهاء الصلاحية التشغيلة الباركود الكود',
  'الصنف المادة البيان الوصف المنتج كمية الكمية العدد الوحدة التعبئة سعر السعر المفرد الإفرادي مبلغ المبلغ قيمة القيمة',
  'إجمالي الإجمالي مجموع المجموع الصافي الكلي الفرعي المستحق المطلوب المدفوع المتبقي خصم الخصم ضريبة الضريبة ضريبية',
  'الضريبي المضافة العميل الزبون المورد دينار ريال درهم جنيه ليرة عراقي كويتي أردني بحريني عماني سعودي إماراتي مصري',
  'قطري يمني ليبي تونسي جزائري سوداني مغربي',
  'invoice number date item items description product quantity qty unit price amount total subtotal discount vat gst',
]
  .join(' ')
  .split(' ');
const WORDS_BY_NORMALIZED_FORM = new Map(LABEL_WORDS.map((word) => [normalizeSearchText(word), word]));

const CURRENCY_WORD_AT_END = /(?:دينار|ريال|درهم|جنيه|ليرة) ?$/;
const WORD = /\p{L}{2,}/gu;
const MAX_LABEL_WORD_COUNT = 6;
// A shorter word is corrected only if the recognizer considered the label, since «السكر» is one letter from «السعر».
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** A row with more numbers is a line, and its words are an item's name. */
const MAX_NUMBER_COUNT = 2;

/** Replaces the misread words of an image's headings and labels, which are matched exactly afterwards. */
export function correctLabels(row: Row): Row {
  const numberCount = row.cells.filter(({ text }) => /^[\d.,]+$/.test(text)).length;
  if (numberCount > MAX_NUMBER_COUNT) return row;
  return { ...row, cells: row.cells.map((cell) => ({ ...cell, text: correctText(cell) })) };
}

function correctText({ text, recognition }: Cell): string {
  if (!recognition || (text.match(WORD) ?? []).length > MAX_LABEL_WORD_COUNT) return text;
  const alternativeWords = recognition.alternatives.flatMap(({ text }) => normalizeSearchText(text).match(WORD) ?? []);
  return text.replace(WORD, (word, index: number) => {
    // The country of a dinar decides between 12.500 and 12,500.
    const isCountry = word.length > 2 && CURRENCY_WORD_AT_END.test(text.slice(0, index));
    const normalizedWord = normalizeSearchText(word);
    const measureDistance = (label: string): number => distance(label, normalizedWord);
    const getMaxDistance = (label: string): number => {
      if (label.length >= MIN_LENGTH_FOR_TWO_EDITS || (isCountry && label.endsWith('ي'))) return 2;
      return label.length >= MIN_LENGTH_FOR_ONE_EDIT || alternativeWords.includes(label) ? 1 : 0;
    };
    const labels = [...WORDS_BY_NORMALIZED_FORM.keys()].filter(
      (label) => measureDistance(label) <= getMaxDistance(label),
    );
    const label = minBy(labels, measureDistance);
    return label && label !== normalizedWord ? (WORDS_BY_NORMALIZED_FORM.get(label) ?? word) : word;
  });
}
