import { useLayoutEffect, useRef } from 'react';

/** Returns the function that waits until `isPaused` is false. */
export function useWaitUntilResumed(isPaused: boolean): () => Promise<void> {
  const pauseEnd = useRef(Promise.resolve());

  useLayoutEffect(() => {
    if (!isPaused) return;
    let endPause: () => void;
    pauseEnd.current = new Promise((resolve) => (endPause = resolve));
    return () => endPause();
  }, [isPaused]);

  return () => pauseEnd.current;
}
