import { isolateLeftToRight } from '@retail/common/text';
import { listInvoiceReviews } from '@retail/core/services/invoiceReading';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ErrorState } from '../../components/States';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** The invoices on this device that were read or imported and not yet saved. */
export function UnfinishedReviews(): ReactElement | null {
  const { t } = useTranslation(['invoiceReading', 'purchases']);
  const navigation = useAppNavigation();
  const enabled = usePermission(listInvoiceReviews.permission);
  const { data: reviews = [], error, refetch } = useServiceQuery(listInvoiceReviews, undefined, { enabled });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (reviews.length === 0) return null;
  return (
    <Section title={t('capture.unfinished')}>
      <CardList>
        {reviews.map(({ draft, source }) => (
          <ListRow
            key={draft.id}
            icon="file-document-edit-outline"
            title={source.supplier.name ?? t('purchases:noSupplier')}
            boldTitle
            subtitle={compact([
              draft.externalNumber && isolateLeftToRight(draft.externalNumber),
              t('purchases:lineCount', { count: draft.lines.length }),
            ]).join(' · ')}
            showsChevron
            onPress={() => navigation.push('InvoiceReview', { reviewId: draft.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
