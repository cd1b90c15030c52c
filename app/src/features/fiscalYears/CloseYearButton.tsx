import { getBackupStatus } from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';

/**
 * The year's archive is encrypted with the backup password. Without one, the button opens the password form instead.
 */
export function CloseYearButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation(['fiscalYears', 'backup']);
  const navigation = useAppNavigation();
  const { data: backupStatus } = useServiceQuery(getBackupStatus, undefined);
  if (backupStatus?.hasPassword !== false) return <Button icon="lock-outline" label={t('close')} onPress={onPress} />;
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {t('passwordHint')}
      </Text>
      <Button
        icon="key-outline"
        label={t('backup:password.set')}
        onPress={() => navigation.navigate('BackupPassword')}
      />
    </>
  );
}
