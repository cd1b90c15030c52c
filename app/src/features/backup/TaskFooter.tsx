import { isolateLeftToRight } from '@retail/common/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/useColors';
import type { CancellableTask } from './useCancellableTask';

interface TaskFooterProps {
  task: CancellableTask;
  label: string;
  hint?: string;
  /** Shown while the task is not running. */
  children: ReactNode;
}

export function TaskFooter({ task: { percent, cancelTask }, label, hint, children }: TaskFooterProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (percent === null) return children;
  return (
    <>
      <Row>
        <Text bold grow>
          {label}
        </Text>
        <Text bold>{isolateLeftToRight(`${percent}%`)}</Text>
      </Row>
      <Row
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </Row>
      {!!hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
      <Button variant="text" label={t('cancel')} onPress={cancelTask} />
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
