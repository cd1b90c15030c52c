import { buildDocumentSummary } from '@retail/core/domain';
import { getDocumentDetail } from '@retail/core/services/documents';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { QueryScreen } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DOCUMENT_VIEWS } from './allDocumentViews';
import { DocumentScreen } from './DocumentScreen';

function DefaultDocumentView({ document, status }: StoredDocument): ReactElement {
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

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getDocumentDetail, route.params.documentId)}>
      {({ document, status }) => {
        // Each view gets documents of its own type only, a correlation that TypeScript cannot express.
        const View = (DOCUMENT_VIEWS[document.type] ?? DefaultDocumentView) as ComponentType<StoredDocument>;
        return <View key={document.id} document={document} status={status} />;
      }}
    </QueryScreen>
  );
}
