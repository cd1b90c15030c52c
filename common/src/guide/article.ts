import type { Language } from '../api';

/** A paragraph, or a list of numbered steps. */
export type GuideBlock = string | { steps: string[] };

export interface GuideText {
  title: string;
  /** Other words for the topic, above all in dialects. They are searched and never shown. */
  keywords: string[];
  body: GuideBlock[];
}

export interface GuideArticle extends Record<Language, GuideText> {
  id: string;
  /** The route names of the screens that the article covers. */
  screens: string[];
}

export function formatGuideBody(body: GuideBlock[]): string {
  return body
    .flatMap((block) => (typeof block === 'string' ? block : block.steps.map((step, index) => `${index + 1}. ${step}`)))
    .join('\n');
}
