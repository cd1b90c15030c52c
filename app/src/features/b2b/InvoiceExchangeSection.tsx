import { checkUblSize, readUblFile } from '@retail/core/formats/ubl';
import { importUblInvoice } from '@retail/core/services/b2b';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { usePlatform } from '../../hooks/usePlatform';
import { usePreferences } from '../../hooks/usePreferences';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { UnfinishedReviews } from '../invoiceReading';

function InvoiceImportRow(): ReactElement {
  const { t } = useTranslation(['b2b', 'common']);
  const navigation = useAppNavigation();
  const { filePicker, files } = usePlatform();
  const { language } = usePreferences();
  const importing = useCommand(importUblInvoice, {
    onSuccess: (reviewId) => navigation.push('InvoiceReview', { reviewId }),
  });

  // Picking is a separate step, so that a confirmation repeats the import without opening the picker again.
  const picking = useCommand(async () => {
    const file = await filePicker.pickDocument('any');
    if (!file) return;
    checkUblSize(file.sizeBytes);
    importing.runCommand({ invoice: readUblFile(await files.readFile(file.path)), language });
  });

  const isPending = picking.isPending || importing.isPending;
  return (
    <ListRow
      icon="file-document-arrow-right-outline"
      title={t('import')}
      subtitle={isPending ? t('common:loading') : t('importHint')}
      showsChevron
      onPress={() => picking.runCommand(undefined)}
    />
  );
}

export function InvoiceExchangeSection(): ReactElement {
  const { t } = useTranslation('b2b');
  const canImport = usePermission('purchases.manage');
  return (
    <>
      <Section title={t('title')}>
        {canImport && (
          <CardList>
            <InvoiceImportRow />
          </CardList>
        )}
        <Text variant="caption" color="secondaryText">
          {t('exportHint')}
        </Text>
      </Section>
      {canImport && <UnfinishedReviews />}
    </>
  );
}
