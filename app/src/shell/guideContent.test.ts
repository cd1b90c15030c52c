import { formatGuideBody, GUIDE_ARTICLES, splitQuotedLabels } from '@retail/common/guide';
import { getTranslator } from '@retail/core/formats/i18n';
import { difference, flattenObject } from 'es-toolkit';
import { SIGNED_OUT_SCREEN_NAMES } from '../components/SignedOutScreen';
import * as ar from '../i18n/ar';
import * as en from '../i18n/en';
import { SCREEN_DEFINITIONS } from './routes';

const TRANSLATIONS = { ar, en };
const COUNT_SUFFIX = / \({{\w+}}\)$/;
const APP_SCREENS = [...Object.keys(SCREEN_DEFINITIONS), ...SIGNED_OUT_SCREEN_NAMES];
const COVERED_SCREENS = GUIDE_ARTICLES.flatMap(({ screens }) => screens);

function listAppLabels(language) {
  const texts = flattenObject({
    ...TRANSLATIONS[language],
    reportTitles: getTranslator(language, 'reportText')('titles', { returnObjects: true }),
  });
  return Object.values(texts).map((text) => text.replace(COUNT_SUFFIX, ''));
}

function listQuotedLabels(language) {
  return GUIDE_ARTICLES.flatMap((article) =>
    splitQuotedLabels(formatGuideBody(article[language].body))
      .filter(({ isLabel }) => isLabel)
      .map(({ text }) => ({ articleId: article.id, label: text })),
  );
}

it('has an article for every screen', () => {
  expect(difference(APP_SCREENS, COVERED_SCREENS)).toEqual([]);
});

it('refers only to screens that exist', () => {
  expect(difference(COVERED_SCREENS, APP_SCREENS)).toEqual([]);
});

it.each(['ar', 'en'])('quotes only labels that the app shows in "%s"', (language) => {
  const appLabels = listAppLabels(language);

  expect(listQuotedLabels(language).filter(({ label }) => !appLabels.includes(label))).toEqual([]);
});
