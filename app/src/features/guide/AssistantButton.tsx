import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** `screen` is the route that the user asks about. Renders nothing for a user who may not ask. */
export function AssistantButton({ screen }: { screen?: string }): ReactElement | null {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const canAsk = usePermission('ai.assist');
  if (!canAsk) return null;
  return (
    <Button
      variant="tonal"
      icon="chat-question-outline"
      label={t('askAssistant')}
      onPress={() => navigation.navigate('Assistant', { screen }, { pop: true })}
    />
  );
}
