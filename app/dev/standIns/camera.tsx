import { useState, type ReactElement } from 'react';
import type { BarcodeScannerProps, Camera } from '../../src/platform/camera';
import { queryParameters } from '../queryParameters';

/** Reports the typed text as a scan when Enter is pressed. */
function BarcodeScanner({ onScan }: BarcodeScannerProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <form
      style={{ position: 'absolute', inset: 0, display: 'grid', placeItems: 'center', background: '#1c2422' }}
      onSubmit={(event) => {
        event.preventDefault();
        onScan(text);
        setText('');
      }}
    >
      <input
        dir="ltr"
        aria-label="Simulated camera"
        placeholder="Type a barcode + Enter"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </form>
  );
}

/** `?camera=denied` simulates a refused permission. */
export const previewCamera: Camera = {
  requestPermission: () => Promise.resolve(queryParameters.get('camera') !== 'denied'),
  BarcodeScanner,
};
