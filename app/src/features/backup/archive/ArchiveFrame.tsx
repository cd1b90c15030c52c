import type { BackupManifest } from '@retail/core/services/backup';
import { getFiscalYearName } from '@retail/core/services/fiscalYears';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTimestampFormat } from '../../../hooks/format/useTimestampFormat';
import { SPACING } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface ArchiveFrameProps {
  manifest: BackupManifest;
  onLeave: () => void;
  children: ReactNode;
}

/** A bar above every screen that names the archive and leads back to the current data. */
export function ArchiveFrame({
  manifest: { fiscalYear, createdAt },
  onLeave,
  children,
}: ArchiveFrameProps): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'archive' });
  const colors = useColors();
  const formatTimestamp = useTimestampFormat();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const barStyle = {
    backgroundColor: colors.warningContainer,
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: SPACING.xs,
    paddingHorizontal: Math.max(insets.left, insets.right) + SPACING.lg,
  };

  return (
    <Column grow>
      <Row style={barStyle}>
        <Column grow accessible>
          <Text variant="label" color="warning" bold>
            {fiscalYear
              ? t('year', { name: getFiscalYearName(fiscalYear) })
              : t('backup', { time: formatTimestamp(createdAt) })}
          </Text>
          <Text variant="caption" color="warning">
            {t('readOnly')}
          </Text>
        </Column>
        <Button variant="text" label={t('leave')} onPress={onLeave} />
      </Row>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
