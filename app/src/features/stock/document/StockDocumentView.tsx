import { getStockDocumentChanges } from '@retail/core/services/stock';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { DocumentLines } from '../../../components/DocumentLines';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { DocumentScreen } from '../../documents';
import { CountDifferenceRow, ReceivedLineRow, StockLineRow } from '../StockLineRows';
import { StockDocumentPdfButton } from './StockDocumentPdfButton';
import { useDocumentFields, type StockDocumentProps } from './useDocumentFields';
import { useStockCorrection } from './useStockCorrection';
import { useTransitAction } from './useTransitAction';

const EFFECTIVE_LINE_ROWS = {
  openingStock: StockLineRow,
  stockCount: CountDifferenceRow,
  stockTransfer: StockLineRow,
  transferReceipt: ReceivedLineRow,
  writeOff: StockLineRow,
};

function StockDocumentContent({ document, status, changes }: StockDocumentProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const navigation = useAppNavigation();
  const fields = useDocumentFields({ document, status, changes });
  const LineRow = status === 'effective' ? EFFECTIVE_LINE_ROWS[document.type] : StockLineRow;
  return (
    <>
      {(fields.length > 0 || document.note !== '') && (
        <CardList>
          {fields.map(({ label, value }) => (
            <ListRow key={label} title={label} value={value} />
          ))}
          {document.note !== '' && <ListRow title={t('common:note')} subtitle={document.note} />}
        </CardList>
      )}
      <Section title={t('itemCount', { count: changes.lines.length })}>
        <DocumentLines
          lines={sortBy(changes.lines, [(line) => line.batchChanges.length === 0])}
          renderLine={(line) => (
            <LineRow line={line} onPress={() => navigation.navigate('ItemDetail', { itemId: line.itemId })} />
          )}
        />
      </Section>
    </>
  );
}

export function StockDocumentView({ document, status }: Omit<StockDocumentProps, 'changes'>): ReactElement {
  const query = useServiceQuery(getStockDocumentChanges, document.id);
  const transitAction = useTransitAction({ document, status }, query.data?.transit);
  return (
    <DocumentScreen
      document={document}
      status={status}
      actions={query.data && <StockDocumentPdfButton document={document} status={status} changes={query.data} />}
      footer={transitAction && <Button {...transitAction} />}
      onCorrect={useStockCorrection(document)}
    >
      <QueryView query={query}>
        {(changes) => <StockDocumentContent document={document} status={status} changes={changes} />}
      </QueryView>
    </DocumentScreen>
  );
}
