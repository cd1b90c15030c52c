import { REPORT_CATALOG, type Report, type ReportRequest } from '@retail/core/domain/reports';
import { createReportPdf } from '@retail/core/services/printing';
import { compact, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { usePermission } from '../../hooks/useSession';
import { ActivationGate } from '../licensing';
import { SharePdfButton } from '../printing';
import { ExportForm, type ExportFormat, type ExportProps } from './ExportForm';

interface ExportButtonProps<Format extends ExportFormat> extends ExportProps<Format> {
  report: Report;
  /** Selects the rows of a paged report. */
  request?: ReportRequest;
}

function buildBaseName({ name, title, branchName, range }: Report): string {
  const dates = REPORT_CATALOG[name].dateMode === 'period' ? uniq([range.from, range.to]) : [range.to];
  return compact([title, branchName, ...dates]).join(' ');
}

/** The PDF needs only the report's permission. The other formats need `files.exchange` and activation. */
export function ExportButton<Format extends ExportFormat>({
  report,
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
          <SharePdfButton createPdf={(context) => createReportPdf(context, report, request)} onShared={closeSheet} />
          {canExportFiles && (
            <>
              <Divider />
              <ActivationGate>
                <ExportForm {...props} baseName={buildBaseName(report)} onDismiss={closeSheet} />
              </ActivationGate>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
