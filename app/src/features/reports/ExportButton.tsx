import type { ReportRequest } from '@retail/core/domain/reports';
import { createReportPdf } from '@retail/core/services/printing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { usePermission } from '../../hooks/useSession';
import { ActivationGate } from '../licensing/ActivationGate';
import { SharePdfButton } from '../printing/SharePdfButton';
import { ExportForm, type ExportFormat, type ExportProps } from './ExportForm';

interface ExportButtonProps<Format extends ExportFormat> extends ExportProps<Format> {
  /** Selects the rows of a paged report. */
  request?: ReportRequest;
}

/** Whoever sees a report may share its PDF. Data files need `files.exchange` and activation. */
export function ExportButton<Format extends ExportFormat>({
  request,
  ...props
}: ExportButtonProps<Format>): ReactElement {
  const { t } = useTranslation('reports');
  const canExportFiles = usePermission('files.exchange');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon="share-variant-outline" label={t('export.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('export.title')} onDismiss={closeSheet}>
          <SharePdfButton
            createPdf={(context) => createReportPdf(context, props.report, request)}
            onShared={closeSheet}
          />
          {canExportFiles && (
            <>
              <Divider />
              <ActivationGate>
                <ExportForm {...props} onDismiss={closeSheet} />
              </ActivationGate>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
