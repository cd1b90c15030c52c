import { removeDirectionMarks } from '@retail/common/text';
import { BusinessRuleError } from '@retail/core/domain';
import { writeRejectedRows, type RejectedRows, type RowError } from '@retail/core/formats/spreadsheets';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePreferences } from '../../hooks/usePreferences';
import { ExportForm } from '../reports';

interface RejectedRowsButtonProps {
  /** The imported file's name without its extension. */
  fileName: string;
  rejected: Omit<RejectedRows, 'describeError'>;
}

/** Shares or saves the rows that an import rejects. Renders nothing if there are none. */
export function RejectedRowsButton({ fileName, rejected }: RejectedRowsButtonProps): ReactElement | null {
  const { t } = useTranslation('spreadsheets');
  const { language } = usePreferences();
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  if (rejected.errors.length === 0) return null;

  // Includes the row number of the imported file, because a message can refer to another row by that number.
  function describeError({ row, field, code, parameters }: RowError): string {
    const location = compact([t('row', { row }), field && t(`fields.${field}`)]).join(' · ');
    return removeDirectionMarks(`${location}: ${getErrorMessage(new BusinessRuleError(code, parameters))}`);
  }

  return (
    <>
      <Button variant="tonal" icon="download-outline" label={t('rejected.action')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('rejected.title')} onDismiss={closeSheet}>
          <ExportForm
            baseName={`${t('rejected.title')} - ${fileName}`}
            hint={t('rejected.hint')}
            formats={['xlsx']}
            writeFile={(_session, _format, sink) => writeRejectedRows({ ...rejected, describeError }, language, sink)}
            onDismiss={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
