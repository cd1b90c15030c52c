import { createGuideSearch, formatGuideBody, GUIDE_ARTICLES } from '@retail/common/guide';
import { uniq } from 'es-toolkit';
import type { AssistantQuestion } from '../dependencies';

const MAX_EXCERPT_COUNT = 4;

const searchArabicGuide = createGuideSearch(GUIDE_ARTICLES, 'ar');
const searchEnglishGuide = createGuideSearch(GUIDE_ARTICLES, 'en');

/** Searches in the language of `question`. The excerpts are Arabic, like the answer. */
export function findGuideExcerpts(question: string, screen: string | null): AssistantQuestion['excerpts'] {
  const searchGuide = /\p{Script=Arabic}/u.test(question) ? searchArabicGuide : searchEnglishGuide;
  const matches = searchGuide(question, screen).slice(0, MAX_EXCERPT_COUNT - 1);
  // The articles of `screen` are added because a question such as "what is this for?" has no search terms.
  const screenArticles = GUIDE_ARTICLES.filter((article) => screen !== null && article.screens.includes(screen));
  return uniq([...matches, ...screenArticles])
    .slice(0, MAX_EXCERPT_COUNT)
    .map(({ id, ar }) => ({ articleId: id, title: ar.title, text: formatGuideBody(ar.body) }));
}
