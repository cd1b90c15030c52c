import { saveNearExpiryDays } from '@retail/core/services/stock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { NumberField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePermission, useSessionState } from '../../../hooks/useSession';

function NearExpirySheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { settings } = useSessionState();
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(saveNearExpiryDays, {
    defaultValues: { nearExpiryDays: String(settings.nearExpiryDays) },
    onSuccess: onDismiss,
  });
  return (
    <Sheet
      title={t('alerts.nearExpiryTitle')}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <NumberField
        control={control}
        name="nearExpiryDays"
        label={t('alerts.nearExpiryDays')}
        inputMode="numeric"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

/** Shows the shop's near-expiry period, and lets a permitted user change it. */
export function NearExpiryPeriod(): ReactElement {
  const { t } = useTranslation('stock');
  const { settings } = useSessionState();
  const canEdit = usePermission(saveNearExpiryDays.permission);
  const [isEditing, setIsEditing] = useState(false);
  const label = t('alerts.expiresWithin', { period: t('dayCount', { count: settings.nearExpiryDays }) });
  if (!canEdit) return <Text color="secondaryText">{label}</Text>;
  return (
    <Row>
      <Chip icon="calendar-blank-outline" label={label} hasMenu onPress={() => setIsEditing(true)} />
      {isEditing && <NearExpirySheet onDismiss={() => setIsEditing(false)} />}
    </Row>
  );
}
