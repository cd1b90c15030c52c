import { normalizeDigits } from '@retail/common/text';
import { TYPING_PAUSE_MS } from '@retail/core/formats/barcodes';
import { useEffect, useState } from 'react';

/**
 * Returns `text`. Text that starts with a digit gives an empty string until typing pauses for `TYPING_PAUSE_MS`, so a
 * keyboard scan runs no search.
 */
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
