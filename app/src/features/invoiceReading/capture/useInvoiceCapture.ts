import { SCAN_LIMITS } from '@retail/common/api';
import { addScanFiles } from '@retail/core/services/invoiceReading';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { usePlatform } from '../../../hooks/usePlatform';
import type { PickedFile } from '../../../platform/filePicker';

/** The server reduces larger pages to this size. */
const IMAGE_OPTIONS = { maxSidePixels: 2000 };

export type CaptureSource = 'camera' | 'gallery' | 'pdf';

export function useInvoiceCapture(
  pageCount: number,
  onAdded: () => void,
): { addFiles: (source: CaptureSource) => void; isCameraDenied: boolean } {
  const { camera, filePicker } = usePlatform();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickFiles(source: CaptureSource): Promise<PickedFile[]> {
    const isDenied = source === 'camera' && !(await camera.requestPermission());
    setIsCameraDenied(isDenied);
    if (isDenied) return [];
    if (source === 'gallery')
      return filePicker.pickImages({ ...IMAGE_OPTIONS, maxCount: SCAN_LIMITS.pageCount - pageCount });
    return compact([await (source === 'pdf' ? filePicker.pickDocument('pdf') : filePicker.takePhoto(IMAGE_OPTIONS))]);
  }

  const { runCommand } = useCommand(async (session, source: CaptureSource) => {
    const files = await pickFiles(source);
    if (files.length === 0) return;
    await addScanFiles(
      session,
      files.map((file) => ({ ...file, type: source === 'pdf' ? 'pdf' : 'jpeg' })),
    );
    onAdded();
  });
  return { addFiles: runCommand, isCameraDenied };
}
