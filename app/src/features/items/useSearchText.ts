import { normalizeDigits } from '@retail/common/text';
import { useEffect, useState } from 'react';

/** Longer than the interval between two keys of a scanner, and shorter than a person's. */
const TYPING_PAUSE_MS = 100;

/** Returns `text`, unless it starts with a digit and its typing has not paused yet, so that a scan runs no search. */
export function useSearchText(text: string): string {
  const [hasPaused, setHasPaused] = useState(false);
  if (text === '' && hasPaused) setHasPaused(false);

  useEffect(() => {
    if (text === '') return;
    const timer = setTimeout(() => setHasPaused(true), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return hasPaused || !/^\d/.test(normalizeDigits(text)) ? text : '';
}
