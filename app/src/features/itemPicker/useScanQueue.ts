import { identifyScan, resolveScan, type ItemSelection, type ScanResult } from '@retail/core/services/scanning';
import { Mutex } from 'async-mutex';
import { union } from 'es-toolkit';
import { useLayoutEffect, useRef, useState } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useSession } from '../../hooks/useSession';
import { useWaitUntilResumed } from '../scanning';

/** A scan that waits for the user to choose or create its item. */
export interface ScanPrompt extends ScanResult {
  resolve: (selection: ItemSelection | null) => void;
}

interface ScanQueue {
  /** `onUnknown` replaces the handling of text that matches no barcode. */
  enqueueScan: (text: string, onUnknown?: () => void) => void;
  prompt: ScanPrompt | null;
  /** The scanned barcodes that match no item. Collected only when the user lacks `items.manage`. */
  unknownBarcodes: string[];
  clearUnknownBarcodes: () => void;
}

/**
 * Looks up scans one at a time, so that `onSelect` receives them in order even when one needs an answer.
 * While `isPaused`, they wait.
 */
export function useScanQueue(
  onSelect: (selection: ItemSelection) => void,
  { isPaused, includesInactive }: { isPaused: boolean; includesInactive?: boolean },
): ScanQueue {
  const session = useSession();
  const { showError } = useDialogs();
  const canCreate = usePermission('items.manage');
  const [prompt, setPrompt] = useState<ScanPrompt | null>(null);
  const [unknownBarcodes, setUnknownBarcodes] = useState<string[]>([]);
  const waitUntilResumed = useWaitUntilResumed(isPaused);
  const [scanMutex] = useState(() => new Mutex());
  const latestOnSelect = useRef(onSelect);
  useLayoutEffect(() => {
    latestOnSelect.current = onSelect;
  });

  async function requestSelection(result: ScanResult): Promise<ItemSelection | null> {
    const selection = await new Promise<ItemSelection | null>((resolve) => setPrompt({ ...result, resolve }));
    setPrompt(null);
    return selection;
  }

  async function processScan(text: string, onUnknown?: () => void): Promise<void> {
    const result = await (includesInactive ? identifyScan : resolveScan)(session, text);
    await waitUntilResumed();
    if (result.selections.length > 0) {
      const selection = result.selections.length === 1 ? result.selections[0] : await requestSelection(result);
      if (selection) latestOnSelect.current(selection);
      return;
    }
    if (onUnknown) return onUnknown();
    if (!canCreate) return setUnknownBarcodes((barcodes) => union(barcodes, [result.barcode]));
    const newItemSelection = await requestSelection(result);
    // Resolves `text` again, because the quantity in a scale's price label depends on the new item's price.
    if (newItemSelection) await processScan(text);
  }

  function enqueueScan(text: string, onUnknown?: () => void): void {
    scanMutex.runExclusive(() => processScan(text, onUnknown)).catch(showError);
  }

  return { enqueueScan, prompt, unknownBarcodes, clearUnknownBarcodes: () => setUnknownBarcodes([]) };
}
