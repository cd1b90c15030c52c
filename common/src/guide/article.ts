import type { Language } from '../api';

/**
 * A paragraph, a list of numbered steps, or a note on the permissions that a task needs. Quotation marks, «…» or “…”,
 * are reserved for labels spelled exactly as the app shows them.
 */
export type GuideBlock = string | { steps: string[] } | { access: string };

export interface GuideText {
  title: string;
  /** Other words for the topic, above all in dialects. They are searched and never shown. */
  keywords: string[];
  body: GuideBlock[];
}

export interface GuideArticle extends Record<Language, GuideText> {
  id: string;
  /** The route names of the screens that the article covers, the most relevant first. */
  screens: string[];
}

const QUOTED_LABEL = /[«“]([^»”]+)[»”]/;

function formatBlock(block: GuideBlock): string {
  if (typeof block === 'string') return block;
  return 'access' in block ? block.access : block.steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
}

export function formatGuideBody(body: GuideBlock[]): string {
  return body.map(formatBlock).join('\n');
}

/** Separates the quoted labels of `text` from the words around them, and drops the quotation marks. */
export function splitQuotedLabels(text: string): { text: string; isLabel: boolean }[] {
  return text.split(QUOTED_LABEL).map((segment, index) => ({ text: segment, isLabel: index % 2 === 1 }));
}
