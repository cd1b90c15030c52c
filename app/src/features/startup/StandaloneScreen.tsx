import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenLayout, type ScreenLayoutProps } from '../../components/ScreenLayout';
import { useHardwareBack } from './useHardwareBack';

/** A screen with a back button that needs no navigator, so it also works before anyone has signed in. */
export function StandaloneScreen({
  onBack,
  ...props
}: Omit<ScreenLayoutProps, 'navigationButton'> & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <ScreenLayout {...props} navigationButton={<IconButton icon="arrow-left" label={t('back')} onPress={onBack} />} />
  );
}
