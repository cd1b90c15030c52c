import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import type { PdfCreator } from './PrintJobStore';
import { usePrintContext } from './usePrintContext';

interface SharePdfButtonProps extends Pick<ButtonProps, 'variant' | 'grow' | 'disabled'> {
  createPdf: PdfCreator;
  /** An icon button, for a header. */
  isCompact?: boolean;
  onShared?: () => void;
}

export function SharePdfButton({ createPdf, isCompact, onShared, ...buttonProps }: SharePdfButtonProps): ReactElement {
  const { t } = useTranslation('printing');
  const { showToast } = useDialogs();
  const { sharing } = usePlatform();
  const context = usePrintContext();
  const { runCommand, isPending } = useCommand<void, void>(async () => {
    if (isCompact) showToast(t('preparingPdf'));
    const isShared = await sharing.shareFile({ path: await createPdf(context), mimeType: 'application/pdf' });
    if (isShared) onShared?.();
  });
  const commonProps = { icon: 'share-variant-outline', label: t('sharePdf'), onPress: () => runCommand() } as const;

  if (isCompact) return <IconButton {...commonProps} disabled={isPending || buttonProps.disabled} />;
  return <Button variant="tonal" {...commonProps} {...buttonProps} isPending={isPending} />;
}
