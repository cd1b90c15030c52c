import { getToday } from '@retail/core/domain';
import { TABLE_FORMATS, writeTemplate, type TableFormat, type TableKind } from '@retail/core/formats/spreadsheets';
import type { Session } from '@retail/core/services/shared';
import { exportTable } from '@retail/core/services/spreadsheets';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePreferences } from '../../hooks/usePreferences';
import { usePlatform } from '../../platform/appPlatform';
import { sendFile, type SendMethod } from '../../platform/sendFile';

const MIME_TYPES: Record<TableFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export type TableContentName = 'template' | 'export';

interface SendTableSheetProps {
  kind: TableKind;
  content: TableContentName;
  onDismiss: () => void;
}

export function SendTableSheet({ kind, content, onDismiss }: SendTableSheetProps): ReactElement {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const platform = usePlatform();
  const { language } = usePreferences();
  const { showToast } = useDialogs();
  const [format, setFormat] = useState<TableFormat>('xlsx');
  const isCancelled = useRef(false);
  const title = t(`${kind}.${content}`);

  async function sendTable(session: Session, method: SendMethod): Promise<void> {
    const isTemplate = content === 'template';
    const bytes = await (isTemplate ? writeTemplate(kind, language) : exportTable(session, { kind, format, language }));
    const name = `${isTemplate ? title : `${t(`kinds.${kind}`)} ${getToday(platform.clock)}`}.${format}`;
    if (isCancelled.current || !(await sendFile(platform, method, { name, mimeType: MIME_TYPES[format], bytes })))
      return;
    if (method === 'saveFile') showToast(t('common:saved'));
    onDismiss();
  }
  const { runCommand, isPending } = useCommand(sendTable);

  function cancelSending(): void {
    isCancelled.current = true;
    onDismiss();
  }

  const footer = isPending ? (
    <Button variant="tonal" label={t('common:cancel')} onPress={cancelSending} />
  ) : (
    <>
      <Button icon="share-variant-outline" label={t('common:share')} onPress={() => runCommand('shareFile')} />
      <Button variant="tonal" icon="download-outline" label={t('saveToPhone')} onPress={() => runCommand('saveFile')} />
    </>
  );
  return (
    <Sheet title={title} onDismiss={cancelSending} footer={footer}>
      {content === 'export' && (
        <ChipGroup
          options={TABLE_FORMATS.map((value) => ({ value, label: t(`formats.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
      )}
      {isPending ? <LoadingState /> : <Text color="secondaryText">{t(`${content}Hint`)}</Text>}
    </Sheet>
  );
}
