import type { DocumentLink, StockDocument } from '@retail/core/domain';
import { startCountCorrection } from '@retail/core/services/stock';
import { useCommand } from '../../../hooks/useCommand';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';

/** Returns the function that opens the form that corrects `document`, if the user may. */
export function useStockCorrection(document: StockDocument): ((corrects: DocumentLink) => void) | undefined {
  const navigation = useAppNavigation();
  const canManage = usePermission('stock.manage');
  const countCommand = useCommand(startCountCorrection, {
    onSuccess: ({ corrects }) => navigation.push('StockCount', { corrects }),
  });
  const { warehouseId, lines } = document;
  if (!canManage) return undefined;
  switch (document.type) {
    case 'stockCount':
      return ({ id }) => countCommand.runCommand(id);
    case 'stockTransfer':
      return (corrects) => navigation.push('StockTransfer', { corrects });
    case 'transferReceipt':
      return (corrects) => navigation.push('TransferReceipt', { corrects });
    case 'writeOff':
      return (corrects) => navigation.push('WriteOff', { corrects });
    case 'openingStock': {
      // `OpeningStock` edits one item, so a document with several lines cannot be corrected.
      const line = lines.length === 1 ? lines[0] : undefined;
      return line && ((corrects) => navigation.push('OpeningStock', { itemId: line.itemId, warehouseId, corrects }));
    }
  }
}
