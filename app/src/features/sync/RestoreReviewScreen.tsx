import { listReappliedChanges, type ReappliedChange } from '@retail/core/services/sync';
import { resolveRestoreReview, type RestoreDecision } from '@retail/core/sync';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { TextAndValue } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { ValueChange } from '../../components/ValueChange';
import { PagedList } from '../../components/VirtualList';
import { useCommand } from '../../hooks/useCommand';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { SPACING } from '../../theme/tokens';
import { useRecordLabels } from './useRecordLabels';
import { useSyncControls } from './useSync';

interface ChangeRowProps {
  change: ReappliedChange;
  isKept: boolean;
  onToggle: () => void;
}

function ChangeRow({ change, isKept, onToggle }: ChangeRowProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'review' });
  const { getKindLabel, formatDifferences } = useRecordLabels();
  const kindLabel = getKindLabel(change.kind);
  return (
    <Column gap="xs" style={{ paddingTop: SPACING.md, paddingBottom: SPACING.xs }}>
      <Text bold>{change.recordName ? `${change.recordName} · ${kindLabel}` : kindLabel}</Text>
      {change.isDeletion ? (
        <Text color="error">{t('deletion')}</Text>
      ) : (
        formatDifferences(change.differences).map(({ label, current, loser }) => (
          <TextAndValue
            key={label}
            soleTitle={label}
            value={current === loser ? <Text bold>{loser}</Text> : <ValueChange before={current} after={loser} />}
          >
            <Text color="secondaryText">{label}</Text>
          </TextAndValue>
        ))
      )}
      <SwitchRow
        label={t('keep')}
        hint={change.canKeepRestored ? undefined : t('keepUnavailable')}
        value={isKept && change.canKeepRestored}
        disabled={!change.canKeepRestored}
        onChange={onToggle}
      />
    </Column>
  );
}

interface RestoreReviewProps {
  isPending: boolean;
  onSubmit: (decision: RestoreDecision) => void;
}

/** The edits from after a backup that the first sync will apply again, each with the choice to keep the restored record. */
export function RestoreReview({ isPending, onSubmit }: RestoreReviewProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'review' });
  const query = usePagedQuery(listReappliedChanges, {});
  const [decision, setDecision] = useState({ keepsRestored: false, exceptionIds: [] as string[] });
  const { keepsRestored, exceptionIds } = decision;

  const header = (
    <>
      <Banner message={t('message')} />
      <SwitchRow
        label={t('keepAll')}
        value={keepsRestored && exceptionIds.length === 0}
        onChange={(keepsAll) => setDecision({ keepsRestored: keepsAll, exceptionIds: [] })}
      />
    </>
  );
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button label={t('submit')} onPress={() => onSubmit(decision)} isPending={isPending} />}
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        header={header}
        renderRow={(change) => (
          <ChangeRow
            change={change}
            isKept={keepsRestored !== exceptionIds.includes(change.id)}
            onToggle={() => setDecision({ keepsRestored, exceptionIds: xor(exceptionIds, [change.id]) })}
          />
        )}
        emptyState={<EmptyState icon="check" title={t('emptyTitle')} />}
      />
    </Screen>
  );
}

export function RestoreReviewScreen({ navigation }: ScreenProps<'RestoreReview'>): ReactElement {
  const { runner } = useSyncControls();
  const { runCommand, isPending } = useCommand<RestoreDecision, void>(
    (session, decision) => runner.changeRole(() => resolveRestoreReview(session, decision)),
    { onSuccess: () => navigation.goBack() },
  );
  return <RestoreReview isPending={isPending} onSubmit={runCommand} />;
}
