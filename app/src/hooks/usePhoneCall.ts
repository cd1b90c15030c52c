import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDialogs } from './useDialogs';

/** Returns the function that opens the phone's dialler with a number as the user typed it. */
export function usePhoneCall(): (phone: string) => void {
  const { t } = useTranslation('parties');
  const { showToast } = useDialogs();
  return (phone) => void Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => showToast(t('callFailed')));
}
