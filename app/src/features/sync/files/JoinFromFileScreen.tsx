import { joinShopFromFile } from '@retail/core/sync';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { useStandaloneForm } from '../../../components/form/useStandaloneForm';
import { ListRow } from '../../../components/ListRow';
import { StandaloneScreen } from '../../../components/StandaloneScreen';
import { TaskFooter } from '../../../components/TaskFooter';
import { Text } from '../../../components/Text';
import { useCancellableTask } from '../../../hooks/useCancellableTask';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePlatform } from '../../../hooks/usePlatform';
import { useShop } from '../../../hooks/useSession';
import { BranchCodeField } from './BranchCodeField';

export function JoinFromFileScreen({ onBack, onJoin }: { onBack: () => void; onJoin: () => void }): ReactElement {
  const { t } = useTranslation('changeFiles', { keyPrefix: 'join' });
  const getErrorMessage = useErrorMessage();
  const { shop, reopenShop } = useShop();
  const { filePicker } = usePlatform();
  const task = useCancellableTask();
  const { data: file, mutate: pickFile, error } = useMutation({ mutationFn: () => filePicker.pickDocument('any') });

  const { control, footer } = useStandaloneForm<{ code: string }>({
    defaultValues: { code: '' },
    submitLabel: t('submit'),
    onSubmit: ({ code }) =>
      task.runTask(async (onProgress) => {
        if (!file) return;
        await joinShopFromFile(shop, { path: file.path, code, onProgress });
        reopenShop();
        onJoin();
      }),
  });

  return (
    <StandaloneScreen
      name="JoinFromFile"
      title={t('title')}
      onBack={task.percent === null ? onBack : task.cancelTask}
      footer={
        <TaskFooter task={task} label={t('progress')}>
          {file ? footer : <Button icon="folder-outline" label={t('choose')} onPress={() => pickFile()} />}
        </TaskFooter>
      }
    >
      <Text color="secondaryText">{t('instructions')}</Text>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {file && (
        <>
          <CardList>
            <ListRow icon="file-lock-outline" title={t('chosen')} subtitle={t('change')} onPress={() => pickFile()} />
          </CardList>
          <BranchCodeField control={control} />
        </>
      )}
    </StandaloneScreen>
  );
}
