import { normalizeDigits } from '@retail/common/text';
import { useEffect, useState } from 'react';
import { TYPING_PAUSE_MS } from '../../components/form/useScanRejection';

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
