import type { GuideArticle } from '../article';
import { firstRun } from './firstRun';
import { pinLock } from './pinLock';

/** In reading order. Each article has its own file, with both languages. */
export const GUIDE_ARTICLES: readonly GuideArticle[] = [firstRun, pinLock];
