import { expect, it } from 'vitest';
import { createGuideSearch, formatGuideBody, GUIDE_ARTICLES, listScreenArticles, splitQuotedLabels } from '.';

function createArticle(id, screen) {
  const text = { title: 'Printing', keywords: [], body: ['Tap Print.'] };
  return { id, screens: [screen], ar: text, en: text };
}

it.each([
  { variant: 'standard Arabic', language: 'ar', query: 'كيف أختار العملة الأساسية؟', expected: 'firstRun' },
  { variant: 'dialect', language: 'ar', query: 'البرنامج اتقفل وعايز الباسورد', expected: 'pinLock' },
  { variant: 'diacritics and affixes', language: 'ar', query: 'بالتَّجْهِيزات', expected: 'firstRun' },
  { variant: 'a misspelling', language: 'ar', query: 'باسوورد', expected: 'forgottenPin' },
  { variant: 'an unfinished word', language: 'en', query: 'passw', expected: 'pinLock' },
  { variant: 'Iraqi', language: 'ar', query: 'القاصة بيها زيادة', expected: 'cashDifference' },
  { variant: 'Gulf', language: 'ar', query: 'الطابعة ما تشبك مع الجوال', expected: 'printing' },
  { variant: 'Levantine', language: 'ar', query: 'اخدت مصاري من الصندوق للبيت', expected: 'ownerBox' },
  { variant: 'Egyptian', language: 'ar', query: 'عايز امسح فاتورة عملتها غلط', expected: 'invoiceMistake' },
  { variant: 'a verb prefix', language: 'ar', query: 'كيف بجرد', expected: 'stockCount' },
  { variant: 'English', language: 'en', query: 'Why am I locked out?', expected: 'pinLock' },
])('ranks $expected first for $variant', ({ language, query, expected }) => {
  expect(createGuideSearch(GUIDE_ARTICLES, language)(query)[0].id).toBe(expected);
});

it.each(['', 'كيف', '؟!', 'zzzz'])('finds nothing for "%s"', (query) => {
  expect(createGuideSearch(GUIDE_ARTICLES, 'ar')(query)).toEqual([]);
});

it('ranks the article of the current screen above an equal match', () => {
  const searchGuide = createGuideSearch([createArticle('receipts', 'Sale'), createArticle('labels', 'Item')], 'en');

  expect(searchGuide('print', 'Item').map(({ id }) => id)).toEqual(['labels', 'receipts']);
});

it('gives each article its own ID', () => {
  expect(new Set(GUIDE_ARTICLES.map(({ id }) => id)).size).toBe(GUIDE_ARTICLES.length);
});

it('numbers the steps of a body', () => {
  expect(formatGuideBody(['Intro.', { steps: ['Open.', 'Save.'] }])).toBe('Intro.\n1. Open.\n2. Save.');
});

it.each(['ar', 'en'])('ends every article with an access block, in "%s"', (language) => {
  const articles = GUIDE_ARTICLES.filter((article) => !article[language].body.at(-1).access);

  expect(articles.map(({ id }) => id)).toEqual([]);
});

it('separates quoted labels from the words around them', () => {
  expect(splitQuotedLabels('Tap “Save” or «حفظ».')).toEqual([
    { text: 'Tap ', isLabel: false },
    { text: 'Save', isLabel: true },
    { text: ' or ', isLabel: false },
    { text: 'حفظ', isLabel: true },
    { text: '.', isLabel: false },
  ]);
});

it('lists the most relevant article of a screen first, whatever the reading order', () => {
  expect(listScreenArticles('StockOperations').map(({ id }) => id)).toEqual(['stockCount', 'lotRecall']);
});
