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
  const importCommand = useCommand(importUblInvoice, {
    onSuccess: (reviewId) => navigation.push('InvoiceReview', { reviewId }),
  });

  // `useCommand` runs a command again after a confirmation. Two commands keep that from opening the picker twice.
  const pickFileCommand = useCommand(async () => {
    const file = await filePicker.pickDocument('any');
    if (!file) return;
    checkUblSize(file.sizeBytes);
    importCommand.runCommand({ invoice: readUblFile(await files.readFile(file.path)), language });
  });

  const isPending = pickFileCommand.isPending || importCommand.isPending;
  return (
    <ListRow
      icon="file-document-arrow-right-outline"
      title={t('import')}
      subtitle={isPending ? t('common:loading') : t('importHint')}
      showsChevron
      onPress={() => pickFileCommand.runCommand(undefined)}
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
