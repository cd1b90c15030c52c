import { getToday } from '@retail/core/domain';
import { TABLE_FORMATS, writeTemplate, type TableKind } from '@retail/core/formats/spreadsheets';
import { exportTable } from '@retail/core/services/spreadsheets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { usePlatform } from '../../hooks/usePlatform';
import { usePreferences } from '../../hooks/usePreferences';
import { ExportForm } from '../reports';

export type TableContentName = 'template' | 'export';

interface SendTableSheetProps {
  kind: TableKind;
  content: TableContentName;
  onDismiss: () => void;
}

export function SendTableSheet({ kind, content, onDismiss }: SendTableSheetProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { clock } = usePlatform();
  const { language } = usePreferences();
  const title = t(`${kind}.${content}`);
  const formProps = { hint: t(`${content}Hint`), onDismiss };
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {content === 'template' ? (
        <ExportForm
          {...formProps}
          baseName={title}
          formats={['xlsx']}
          writeFile={(_session, _format, sink) => writeTemplate(kind, language, sink)}
        />
      ) : (
        <ExportForm
          {...formProps}
          baseName={`${t(`kinds.${kind}`)} ${getToday(clock)}`}
          formats={TABLE_FORMATS}
          writeFile={(session, format, sink) => exportTable(session, { kind, format, language, sink })}
        />
      )}
    </Sheet>
  );
}
