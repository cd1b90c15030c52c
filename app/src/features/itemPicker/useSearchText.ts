import { normalizeDigits } from '@retail/common/text';
import { TYPING_PAUSE_MS } from '@retail/core/formats/barcodes';
import { useEffect, useState } from 'react';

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
