import { normalizeSearchText } from '@retail/common/text';

const ARTICLE = '(?:ال)?';

/**
 * Matches whole words, ignoring case, diacritics, letter variants and the Arabic article. Each argument is a regular
 * expression in lower case, in which a space also matches a period, a hyphen or nothing.
 */
export class KeywordMatcher {
  private readonly pattern: RegExp;

  constructor(...keywords: string[]) {
    const alternatives = normalizeSearchText(keywords.join('|')).replaceAll(' ', `[-. ]*${ARTICLE}`);
    this.pattern = new RegExp(`(?<!\\p{L})${ARTICLE}(?:${alternatives})(?![\\p{L}_])`, 'u');
  }

  matchesAnywhere(text: string): boolean {
    return this.splitText(text) !== null;
  }

  matchesStart(text: string): boolean {
    return this.splitText(text)?.before === '';
  }

  matchesWhole(text: string): boolean {
    const parts = this.splitText(text);
    return parts?.before === '' && parts.after === '';
  }

  /** Returns the normalized text around the first match. */
  splitText(text: string): { before: string; after: string } | null {
    const match = this.pattern.exec(normalizeSearchText(text));
    return (
      match && { before: match.input.slice(0, match.index), after: match.input.slice(match.index + match[0].length) }
    );
  }
}
