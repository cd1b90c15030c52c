import type { ProgressListener } from '@retail/core/database';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

class CancellationError extends Error {}

export interface CancellableTask {
  /** From 0 to 100, or null while no task runs. */
  percent: number | null;
  /** Resolves after a cancellation too. Ignored while a task runs. */
  runTask: (task: (onProgress: ProgressListener) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Runs a service that is cancelled by throwing from its progress listener. Unmounting cancels it. */
export function useCancellableTask(): CancellableTask {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: CancellableTask['runTask'] = async (task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    Keyboard.dismiss();
    setPercent(0);
    try {
      await task((fraction) => {
        if (controller.signal.aborted) throw new CancellationError();
        setPercent(Math.floor(fraction * 100));
      });
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error;
    } finally {
      controllerRef.current = null;
      setPercent(null);
    }
  };

  return { percent, runTask, cancelTask: () => controllerRef.current?.abort() };
}
