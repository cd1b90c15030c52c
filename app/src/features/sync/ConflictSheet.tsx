import { resolveSyncConflict, type SyncConflict } from '@retail/core/services/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useRecordLabels } from './useRecordLabels';

const VERSIONS = ['current', 'loser'] as const;

function useDeviceName(code: string | null): string {
  const { t } = useTranslation('sync');
  return code ? t('devices.name', { code }) : t('devices.computer');
}

function VersionSection({
  conflict,
  version,
}: {
  conflict: SyncConflict;
  version: (typeof VERSIONS)[number];
}): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDifferences } = useRecordLabels();
  const deviceName = useDeviceName(conflict.deviceCodes[version]);
  return (
    <Section title={`${t(`conflicts.${version}`)} · ${deviceName}`}>
      <CardList>
        {formatDifferences(conflict.differences).map((difference) => (
          <ListRow key={difference.label} title={difference.label} value={difference[version]} />
        ))}
      </CardList>
    </Section>
  );
}

export function ConflictSheet({
  title,
  conflict,
  onDismiss,
}: {
  title: string;
  conflict: SyncConflict;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'conflicts' });
  const { runCommand, isPending } = useCommand(resolveSyncConflict, { onSuccess: onDismiss });
  const loserDeviceName = useDeviceName(conflict.deviceCodes.loser);
  const { fixedDecimals } = conflict;
  const hasDifferences = conflict.differences.length > 0;
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            label={t('keep')}
            disabled={isPending}
            onPress={() => runCommand({ conflictId: conflict.id, keep: 'current' })}
          />
          {hasDifferences && !fixedDecimals && (
            <Button
              variant="tonal"
              icon="restore"
              label={t('restore')}
              disabled={isPending}
              onPress={() => runCommand({ conflictId: conflict.id, keep: 'loser' })}
            />
          )}
        </>
      }
    >
      {fixedDecimals && (
        <Banner tone="warning" message={t(`fixedDecimals.${fixedDecimals}`, { device: loserDeviceName })} />
      )}
      {hasDifferences ? (
        VERSIONS.map((version) => <VersionSection key={version} conflict={conflict} version={version} />)
      ) : (
        <Text>{t('noDifference')}</Text>
      )}
    </Sheet>
  );
}
