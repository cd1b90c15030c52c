import type { StockDocument } from '@retail/core/domain';
import { reissueCount } from '@retail/core/services/stock';
import { useCommand } from '../../../hooks/useCommand';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';

/** Returns the function that opens a copy of `document`, if the user may make one. */
export function useStockReissue(document: StockDocument): (() => void) | undefined {
  const navigation = useAppNavigation();
  const canManage = usePermission('stock.manage');
  const reissueCountCommand = useCommand(reissueCount, { onSuccess: () => navigation.navigate('StockCount') });
  const { id: sourceDocumentId, warehouseId, lines } = document;
  if (!canManage) return undefined;
  switch (document.type) {
    case 'stockCount':
      return () => reissueCountCommand.runCommand(sourceDocumentId);
    case 'stockTransfer':
      return () => navigation.navigate('StockTransfer', { sourceDocumentId });
    case 'writeOff':
      return () => navigation.navigate('WriteOff', { sourceDocumentId });
    case 'openingStock': {
      // `OpeningStock` edits one item, so a document with several lines cannot be reissued.
      const line = lines.length === 1 ? lines[0] : undefined;
      return (
        line && (() => navigation.navigate('OpeningStock', { itemId: line.itemId, warehouseId, sourceDocumentId }))
      );
    }
  }
}
