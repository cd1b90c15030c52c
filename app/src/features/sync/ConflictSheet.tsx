import { resolveSyncConflict, type FieldDifference, type SyncConflict } from '@retail/core/services/sync';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';

const VERSIONS = ['current', 'loser'] as const;
const UNLABELED_DIFFERENCE: FieldDifference = { field: 'other', current: null, loser: null };

type Labels = Record<string, string | undefined>;

function VersionSection({
  conflict,
  version,
}: {
  conflict: SyncConflict;
  version: (typeof VERSIONS)[number];
}): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const fieldLabels: Labels = t('conflicts.fields', { returnObjects: true });
  const valueLabelsByField: Record<string, Labels> = {
    role: t('common:roles', { returnObjects: true }),
    taxClass: t('common:taxClasses', { returnObjects: true }),
    priceTier: t('common:priceTiers', { returnObjects: true }),
  };
  const [labeled, unlabeled] = partition(conflict.differences, ({ field }) => field in fieldLabels);
  const differences = unlabeled.length > 0 ? [...labeled, UNLABELED_DIFFERENCE] : labeled;
  const code = conflict.deviceCodes[version];

  function formatValue(difference: FieldDifference): string {
    const value = difference[version];
    if (value === null) return t('conflicts.hiddenValue');
    if (typeof value === 'boolean') return t(value ? 'conflicts.yes' : 'conflicts.no');
    return valueLabelsByField[difference.field]?.[value] ?? (value || '—');
  }

  return (
    <Section title={`${t(`conflicts.${version}`)} · ${code ? t('devices.name', { code }) : t('devices.computer')}`}>
      <CardList>
        {differences.map((difference) => (
          <ListRow key={difference.field} title={fieldLabels[difference.field] ?? ''} value={formatValue(difference)} />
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
          {hasDifferences && (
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
      {hasDifferences ? (
        VERSIONS.map((version) => <VersionSection key={version} conflict={conflict} version={version} />)
      ) : (
        <Text>{t('noDifference')}</Text>
      )}
    </Sheet>
  );
}
