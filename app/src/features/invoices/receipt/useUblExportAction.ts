import { hasDocumentType, SALE_TYPES, type DocumentStatus, type Invoice } from '@retail/core/domain';
import { exportUblInvoice } from '@retail/core/services/b2b';
import type { Session } from '@retail/core/services/framework';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../../components/ActionMenu';
import { useCommand } from '../../../hooks/useCommand';
import { usePlatform } from '../../../hooks/usePlatform';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { sendFile } from '../../../platform/sendFile';

/** The menu action that shares a sale or a sale return as a UBL file, or false where it does not apply. */
export function useUblExportAction(invoice: Invoice, status: DocumentStatus): MenuAction | false {
  const { t } = useTranslation('b2b');
  const platform = usePlatform();
  const { businessName } = useSessionState().settings;
  const canExport = usePermission('files.exchange');

  async function shareInvoice(session: Session, documentId: string): Promise<void> {
    const bytes = await exportUblInvoice(session, documentId);
    await sendFile(platform, 'shareFile', {
      name: `${businessName} ${invoice.number}.xml`,
      mimeType: 'text/xml',
      bytes,
    });
  }
  const { runCommand } = useCommand(shareInvoice);

  const isExportable = status === 'effective' && hasDocumentType(invoice, SALE_TYPES);
  return (
    canExport &&
    isExportable && { label: t('export'), icon: 'file-export-outline', onPress: () => runCommand(invoice.id) }
  );
}
