import { getStockDocumentChanges } from '@retail/core/services/stock';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { DocumentLines } from '../../../components/DocumentLines';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { DocumentScreen } from '../../documents';
import { CountDifferenceRow, StockLineRow } from '../StockLineRows';
import { StockDocumentPdfButton, type StockDocumentProps } from './StockDocumentPdfButton';
import { useDocumentFields } from './useDocumentFields';
import { useStockCorrection } from './useStockCorrection';

function StockDocumentContent({ document, status, changes }: StockDocumentProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const navigation = useAppNavigation();
  const fields = useDocumentFields(document, changes);
  const LineRow = document.type === 'stockCount' && status === 'effective' ? CountDifferenceRow : StockLineRow;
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
  return (
    <DocumentScreen
      document={document}
      status={status}
      actions={query.data && <StockDocumentPdfButton document={document} status={status} changes={query.data} />}
      onCorrect={useStockCorrection(document)}
    >
      <QueryView query={query}>
        {(changes) => <StockDocumentContent document={document} status={status} changes={changes} />}
      </QueryView>
    </DocumentScreen>
  );
}
