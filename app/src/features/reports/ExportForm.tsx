import type { ByteSink } from '@retail/core/formats/reports';
import { createTemporaryFilePath } from '@retail/core/platform';
import type { Session } from '@retail/core/services/framework';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useLock } from '../../hooks/useSession';
import type { SendMethod } from '../../platform/sendFile';

const FILE_TYPES = {
  xlsx: { extension: 'xlsx', mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
  csv: { extension: 'csv', mimeType: 'text/csv' },
  ledger: { extension: 'journal', mimeType: 'application/octet-stream' },
};
export type ExportFormat = keyof typeof FILE_TYPES;

export interface ExportProps<Format extends ExportFormat> {
  formats: readonly [Format, ...Format[]];
  writeFile: (session: Session, format: Format, sink: ByteSink) => Promise<void>;
}

interface ExportFormProps<Format extends ExportFormat> extends ExportProps<Format> {
  /** The file's name without its extension. */
  baseName: string;
  /** Replaces the description of the chosen format. */
  hint?: string;
  onDismiss: () => void;
}

/** Writes a file, then shares or saves it. Unmounting it cancels a running export. */
export function ExportForm<Format extends ExportFormat>(props: ExportFormProps<Format>): ReactElement {
  const { baseName, hint, formats, writeFile, onDismiss } = props;
  const { t } = useTranslation(['reports', 'common']);
  const formatLabels = t('export.formats', { returnObjects: true });
  const formatHints = t('export.hints', { returnObjects: true });
  const platform = usePlatform();
  const { showError, showToast } = useDialogs();
  const { reportActivity } = useLock();
  const [format, setFormat] = useState(formats[0]);
  const [writtenBytes, setWrittenBytes] = useState(0);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function sendFile(session: Session, method: SendMethod): Promise<void> {
    setWrittenBytes(0);
    const path = await createTemporaryFilePath(platform, `${baseName}.${FILE_TYPES[format].extension}`);
    await writeFile(session, format, async (bytes) => {
      if (!isMounted.current) throw new Error(`Export cancelled: path=${path}`);
      await platform.files.appendFile(path, bytes);
      setWrittenBytes((byteCount) => byteCount + bytes.length);
      reportActivity();
    });
    if (!(await platform.sharing[method]({ path, mimeType: FILE_TYPES[format].mimeType }))) return;
    if (method === 'saveFile') showToast(t('common:saved'));
    onDismiss();
  }

  const { runCommand, isPending } = useCommand(sendFile, { onError: (error) => isMounted.current && showError(error) });

  if (isPending)
    return (
      <>
        <LoadingState />
        <Text color="secondaryText" align="center">
          {t('export.progress', { sizeKilobytes: Math.ceil(writtenBytes / 1000) })}
        </Text>
        <Button variant="tonal" label={t('common:cancel')} onPress={onDismiss} />
      </>
    );
  return (
    <>
      {formats.length > 1 && (
        <ChipGroup
          options={formats.map((value) => ({ value, label: formatLabels[value] }))}
          value={format}
          onChange={setFormat}
        />
      )}
      <Text variant="label" color="secondaryText">
        {hint ?? formatHints[format]}
      </Text>
      <Button icon="share-variant-outline" label={t('export.share')} onPress={() => runCommand('shareFile')} />
      <Button variant="tonal" icon="download-outline" label={t('export.save')} onPress={() => runCommand('saveFile')} />
    </>
  );
}
