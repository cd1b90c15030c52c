import { normalizeSearchText } from '../text';

const MINIMUM_STEM_LENGTH = 3;
const TRIGRAM_LENGTH = 3;

// These lists are spelled as `normalizeSearchText` returns them.
const STOP_WORDS = new Set(
  [
    'في من الي علي عن مع او ثم ان هل ما ماذا لماذا كيف اين متي هذا هذه هو هي انا لا لم يمكن يمكنني اريد',
    'شلون ازاي كيفاش وين فين شنو شو ايش وش ايه ليش ليه بدي ابغي ابي عايز عاوز اقدر ممكن اسوي اعمل',
    'التطبيق البرنامج عندي اللي يلي عند اذا بس شسوي بعمل اكو مالتي',
    'ودي فيني وبدي يبي يريد مش مو عم ده دي مال حق بتاع راح كمان هوايه فيه فيها بيه بيها لي انه',
    'a an and are can do does for how i in is it my of on or the to what when where why with you your',
    'about app be did from has have me much this want wants was which',
  ].flatMap((words) => words.split(' ')),
);
const PREFIXES = ['وبال', 'عال', 'وال', 'بال', 'كال', 'فال', 'لل', 'ال'];
const SUFFIXES = ['يات', 'ات', 'ون', 'ين', 'ها', 'يه', 'تي', 'ه', 'ي', 'ing', 'ed', 'es', 's', 'e'];
/**
 * The person and tense prefixes of verbs, as in أقفل, بيقفل, هقفل and دتقفل. It also matches the start of some nouns,
 * which still match each other, since articles and queries are stemmed alike.
 */
const VERB_PREFIX = /^و?(?:[بحهد][يتن]|[ابهيتن])(?=.{3})/;

function stemWord(word: string): string {
  const prefix = PREFIXES.find((affix) => word.startsWith(affix) && word.length - affix.length >= MINIMUM_STEM_LENGTH);
  const rest = word.slice(prefix?.length ?? 0);
  const suffix = SUFFIXES.find((affix) => rest.endsWith(affix) && rest.length - affix.length >= MINIMUM_STEM_LENGTH);
  return (suffix ? rest.slice(0, -suffix.length) : rest).replace(VERB_PREFIX, '');
}

export function extractStems(text: string): string[] {
  const words: string[] = normalizeSearchText(text).match(/[a-z0-9\u0621-\u064A\u0671-\u06D3]+/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map(stemWord);
}

/** Trigrams match what light stemming cannot: verb forms and misspellings. */
export function extractTrigrams(text: string): string[] {
  return extractStems(text).flatMap((stem) => {
    const paddedStem = `_${stem}_`;
    return Array.from(stem, (_letter, index) => paddedStem.slice(index, index + TRIGRAM_LENGTH));
  });
}
