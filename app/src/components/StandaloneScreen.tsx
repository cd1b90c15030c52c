import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { IconButton } from './IconButton';
import { SignedOutScreen, type SignedOutScreenProps } from './SignedOutScreen';

/** A screen with a back button that needs no navigator, so it also works before anyone has signed in. */
export function StandaloneScreen({
  onBack,
  ...props
}: Omit<SignedOutScreenProps, 'navigationButton'> & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <SignedOutScreen
      {...props}
      navigationButton={<IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
    />
  );
}
