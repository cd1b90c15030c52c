import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { SPACING, type IconName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import type { Tone } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  /** A button, unless the screen's footer already has the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'primary', children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors[`${tone}Container`] }]}>
        <Icon name={icon} color={tone} size={34} />
      </View>
      <Text variant="subtitle" align="center" bold>
        {title}
      </Text>
      {!!message && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState icon="alert-outline" tone="error" title={t('loadFailed')} message={getErrorMessage(error)}>
      <Button variant="tonal" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm, maxWidth: '100%' },
  iconCircle: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
});
