import { sortBy } from 'es-toolkit';
import type { GuideArticle } from './article';
import { GUIDE_ARTICLES } from './articles';

/** The articles that cover the route `screen`, the most relevant first. */
export function listScreenArticles(screen: string): GuideArticle[] {
  const articles = GUIDE_ARTICLES.filter(({ screens }) => screens.includes(screen));
  return sortBy(articles, [({ screens }) => screens.indexOf(screen)]);
}
