import { buildDocumentSummary } from '@retail/core/domain';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { DocumentScreen } from './DocumentScreen';

/** The view of a document type that has no content beyond its title and total. */
export function DocumentSummaryView({ document, status }: Pick<StoredDocument, 'document' | 'status'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, getCurrencySymbol } = useFormat();
  const { title, total, currency = document.baseCurrency } = buildDocumentSummary(document);
  return (
    <DocumentScreen document={document} status={status}>
      {(!!title || total !== undefined) && (
        <Card>
          {!!title && <Text bold>{title}</Text>}
          {total !== undefined && (
            <Figure label={t('total')} value={formatAmount(total, currency)} unit={getCurrencySymbol(currency)} />
          )}
        </Card>
      )}
    </DocumentScreen>
  );
}
