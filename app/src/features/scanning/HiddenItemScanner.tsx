import { identifyScan, type ItemSelection } from '@retail/core/services/scanning';
import type { ReactElement } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import { useSession } from '../../hooks/useSession';
import { HiddenScannerInput } from './HiddenScannerInput';

/** Reports the items of each keyboard scan, inactive ones included: none for an unknown barcode. */
export function HiddenItemScanner({ onScan }: { onScan: (selections: ItemSelection[]) => void }): ReactElement {
  const session = useSession();
  const { showError } = useDialogs();
  return (
    <HiddenScannerInput
      onScan={(text) =>
        void identifyScan(session, text)
          .then(({ selections }) => onScan(selections))
          .catch(showError)
      }
    />
  );
}
