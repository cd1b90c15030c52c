import MiniSearch from 'minisearch';
import type { Language } from '../api';
import { formatGuideBody, type GuideArticle } from './article';
import { extractStems, extractTrigrams } from './searchTerms';

const FIELD_BOOSTS = { title: 3, keywords: 2, body: 1 };
const TRIGRAM_WEIGHT = 0.5;
const SCREEN_BOOST = 1.3;
/** The share of the query's trigrams that an article must contain to match by trigrams. */
const MINIMUM_TRIGRAM_COVERAGE = 0.5;

/** Returns the matching articles, best first. `screen` is a route name whose articles are boosted. */
export type GuideSearch = (query: string, screen?: string | null) => GuideArticle[];

export function createGuideSearch(articles: readonly GuideArticle[], language: Language): GuideSearch {
  const stemIndex = buildIndex(articles, language, ['title', 'keywords', 'body'], extractStems);
  // Bodies share most trigrams, so indexing them would add noise and most of the build time.
  const trigramIndex = buildIndex(articles, language, ['title', 'keywords'], extractTrigrams);

  return (query, screen) => {
    const minimumTrigramCount = new Set(extractTrigrams(query)).size * MINIMUM_TRIGRAM_COVERAGE;
    const stemScores = normalizeScores(stemIndex.search(query));
    const trigramScores = normalizeScores(
      trigramIndex.search(query).filter((result) => result.queryTerms.length >= minimumTrigramCount),
    );
    return articles
      .map((article) => {
        const score = (stemScores.get(article.id) ?? 0) + TRIGRAM_WEIGHT * (trigramScores.get(article.id) ?? 0);
        return { article, score: screen && article.screens.includes(screen) ? score * SCREEN_BOOST : score };
      })
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score)
      .map(({ article }) => article);
  };
}

function buildIndex(
  articles: readonly GuideArticle[],
  language: Language,
  fields: (keyof typeof FIELD_BOOSTS)[],
  tokenize: (text: string) => string[],
): MiniSearch {
  const index = new MiniSearch({ fields, tokenize, searchOptions: { boost: FIELD_BOOSTS } });
  for (const article of articles) {
    const { title, keywords, body } = article[language];
    index.add({ id: article.id, title, keywords: keywords.join(' '), body: formatGuideBody(body) });
  }
  return index;
}

/** Scales scores so that the best is 1, which makes the two indexes comparable. */
function normalizeScores(results: { id: string; score: number }[]): Map<string, number> {
  const bestScore = results[0]?.score ?? 1;
  return new Map(results.map(({ id, score }) => [id, score / bestScore]));
}
