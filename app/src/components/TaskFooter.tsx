import { isolateLeftToRight } from '@retail/common/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CancellableTask } from '../hooks/useCancellableTask';
import { Button } from './Button';
import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface TaskFooterProps {
  task: CancellableTask;
  label: string;
  hint?: string;
  /** Shown while the task is not running. */
  children: ReactNode;
}

export function TaskFooter({ task: { percent, cancelTask }, label, hint, children }: TaskFooterProps): ReactNode {
  const { t } = useTranslation();
  if (percent === null) return children;
  return (
    <>
      <Row>
        <Text bold grow>
          {label}
        </Text>
        <Text bold>{isolateLeftToRight(`${percent}%`)}</Text>
      </Row>
      <ProgressBar fraction={percent / 100} label={label} />
      {!!hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
      <Button variant="text" label={t('cancel')} onPress={cancelTask} />
    </>
  );
}
