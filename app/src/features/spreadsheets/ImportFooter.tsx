import { runImport, type ImportPreview, type ImportResult } from '@retail/core/services/spreadsheets';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useLock } from '../../hooks/useSession';

interface ImportFooterProps {
  plan: ImportPreview['plan'];
  isReady: boolean;
  hasErrors: boolean;
  onFinish: (result: ImportResult) => void;
}

/** Starts the import and shows its progress. Unmounting it stops the import. */
export function ImportFooter({ plan, isReady, hasErrors, onFinish }: ImportFooterProps): ReactElement {
  const { t } = useTranslation('spreadsheets', { keyPrefix: 'run' });
  const { reportActivity } = useLock();
  const [processedCount, setProcessedCount] = useState(0);
  const abortController = useRef<AbortController>(null);
  const { runCommand, isPending } = useCommand(runImport, { onSuccess: onFinish });
  const totalCount = plan.entries.length;
  useEffect(() => () => abortController.current?.abort(), []);

  function reportProgress(count: number): void {
    setProcessedCount(count);
    reportActivity();
  }

  function startImport(): void {
    // A second tap must not replace the controller of the running import.
    if (abortController.current?.signal.aborted !== false) abortController.current = new AbortController();
    runCommand({ plan, signal: abortController.current.signal, onProgress: reportProgress });
  }

  if (!isPending) {
    const canStart = isReady && totalCount > 0;
    const label = canStart ? t(hasErrors ? 'startValid' : 'startAll', { totalCount }) : t('start');
    return <Button label={label} disabled={!canStart} onPress={startImport} />;
  }
  return (
    <>
      <Text color="secondaryText" align="center">
        {t('progress', { processedCount, totalCount })}
      </Text>
      <ProgressBar fraction={processedCount / Math.max(totalCount, 1)} label={t('start')} />
      <Button variant="tonal" label={t('stop')} onPress={() => abortController.current?.abort()} />
    </>
  );
}
