import type { StockDocument } from '@retail/core/domain';
import type { StoredDocument } from '@retail/core/services/shared';
import { getStockDocumentChanges, reissueCount, type StockDocumentChanges } from '@retail/core/services/stock';
import { compact, sortBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { useCommand } from '../../hooks/useCommand';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { DocumentLines } from '../documents/DocumentLines';
import { DocumentScreen } from '../documents/DocumentScreen';
import { CountDifferenceRow, StockLineRow } from './StockLineRows';

function useReissue(document: StockDocument): (() => void) | undefined {
  const navigation = useAppNavigation();
  const canManage = usePermission('stock.manage');
  const countReissue = useCommand(reissueCount, { onSuccess: () => navigation.navigate('StockCount') });
  const { id: sourceDocumentId, warehouseId, lines } = document;
  if (!canManage) return undefined;
  switch (document.type) {
    case 'stockCount':
      return () => countReissue.runCommand(sourceDocumentId);
    case 'stockTransfer':
      return () => navigation.navigate('StockTransfer', { sourceDocumentId });
    case 'writeOff':
      return () => navigation.navigate('WriteOff', { sourceDocumentId });
    case 'openingStock': {
      // The form holds one item.
      const line = lines.length === 1 ? lines[0] : undefined;
      return (
        line && (() => navigation.navigate('OpeningStock', { itemId: line.itemId, warehouseId, sourceDocumentId }))
      );
    }
  }
}

function StockDocumentSummary({
  document,
  changes,
}: {
  document: StockDocument;
  changes: StockDocumentChanges;
}): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const { formatMoney, getWarehouseName } = useFormat();
  const warehouseNames = new Map(changes.warehouses.map((warehouse) => [warehouse.id, getWarehouseName(warehouse)]));
  const isTransfer = document.type === 'stockTransfer';
  const rows = compact<ListRowProps | false>([
    warehouseNames.size > 1 && {
      title: t(isTransfer ? 'transfer.from' : 'common:warehouse'),
      value: warehouseNames.get(document.warehouseId),
    },
    isTransfer && { title: t('transfer.to'), value: warehouseNames.get(document.targetWarehouseId) },
    document.type === 'writeOff' && { title: t('writeOff.reason'), value: t(`writeOff.reasons.${document.reason}`) },
    !!changes.value && { title: t('document.stockValueChange'), value: formatMoney(changes.value) },
    document.note !== '' && { title: t('common:note'), subtitle: document.note },
  ]);
  if (rows.length === 0) return null;
  return (
    <CardList>
      {rows.map((row) => (
        <ListRow key={row.title} {...row} />
      ))}
    </CardList>
  );
}

export function StockDocumentView({
  document,
  status,
}: Pick<StoredDocument, 'status'> & { document: StockDocument }): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useAppNavigation();
  const LineRow = document.type === 'stockCount' && status === 'effective' ? CountDifferenceRow : StockLineRow;
  return (
    <DocumentScreen document={document} status={status} onReissue={useReissue(document)}>
      <QueryView query={useServiceQuery(getStockDocumentChanges, document.id)}>
        {(changes) => (
          <>
            <StockDocumentSummary document={document} changes={changes} />
            <Section title={t('itemCount', { count: changes.lines.length })}>
              <DocumentLines
                lines={sortBy(changes.lines, [(line) => line.batchChanges.length === 0])}
                renderLine={(line) => (
                  <LineRow line={line} onPress={() => navigation.navigate('ItemDetail', { itemId: line.itemId })} />
                )}
              />
            </Section>
          </>
        )}
      </QueryView>
    </DocumentScreen>
  );
}
