import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { findSyncError } from './SyncRunner';
import { useSyncState } from './useSync';

/** The status in a header. It opens the Sync screen, and is absent while sync is off. */
export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { status } = useSyncState();
  if (status.phase === 'off') return null;
  const isHostOffline = status.phase === 'hosting' && status.networkError !== null;
  return (
    <Touchable style={styles.indicator} onPress={() => navigation.navigate('Sync')}>
      <Text variant="caption" color={findSyncError(status) ? 'warning' : 'secondaryText'} numberOfLines={1}>
        {t(`short.${isHostOffline ? 'noNetwork' : status.phase}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
});
