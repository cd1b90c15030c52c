import type { LabelMedia } from '@retail/core/formats/printing';
import {
  assignInternalBarcodes,
  createLabelsPdf,
  getPrinterSettings,
  listLabelCandidates,
  printLabels,
  type LabelCandidate,
  type LabelSelection,
  type LabelSource,
} from '@retail/core/services/printing';
import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { SwitchRow } from '../../../components/SwitchRow';
import { VirtualList } from '../../../components/VirtualList';
import { useCommand } from '../../../hooks/useCommand';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { PrintButton } from '../PrintActions';
import { PrintFailureSheet } from '../PrintFailures';
import type { PrintJob } from '../PrintJobStore';
import { LabelSizeSetting } from '../settings/ChoiceSetting';
import { SharePdfButton } from '../SharePdfButton';
import { LabelPreview } from './LabelPreview';
import { LabelRow } from './LabelRow';

const PRESETS = ['purchased', 'one', 'none'] as const;
const MAX_COUNT_BY_PRESET = { purchased: Infinity, one: 1, none: 0 };

interface CountChoices {
  preset: (typeof PRESETS)[number];
  countByKey: Record<string, number>;
}

function MissingBarcodesBanner({ selections }: { selections: LabelSelection[] }): ReactElement | null {
  const { t } = useTranslation('printing', { keyPrefix: 'labels' });
  const canManageItems = usePermission('items.manage');
  const { runCommand, isPending } = useCommand(assignInternalBarcodes);
  const candidates = selections.flatMap(({ candidate, count }) => (count > 0 && !candidate.barcode ? [candidate] : []));
  if (candidates.length === 0) return null;
  return (
    <Banner tone="warning" message={t('missingBarcodes')}>
      {canManageItems && (
        <Button
          variant="text"
          icon="barcode"
          label={t('createBarcodes')}
          isPending={isPending}
          onPress={() => runCommand(candidates)}
        />
      )}
    </Banner>
  );
}

interface LabelsEditorProps {
  source: LabelSource;
  candidates: LabelCandidate[];
  media: LabelMedia;
}

function LabelsEditor({ source, candidates, media }: LabelsEditorProps): ReactElement {
  const { t } = useTranslation('printing', { keyPrefix: 'labels' });
  const [{ preset, countByKey }, setChoices] = useState<CountChoices>({ preset: 'purchased', countByKey: {} });
  const [countsBaseUnits, setCountsBaseUnits] = useState(false);
  const [previewKey, setPreviewKey] = useState<string | null>(null);
  const selections = candidates.map((candidate) => ({
    candidate,
    count:
      countByKey[candidate.key] ??
      Math.min(candidate.suggestedCounts[countsBaseUnits ? 'baseUnit' : 'purchasedUnit'], MAX_COUNT_BY_PRESET[preset]),
  }));
  const previewCandidate =
    candidates.find(({ key }) => key === previewKey) ??
    selections.find(({ count }) => count > 0)?.candidate ??
    candidates[0];
  const labelCount = sumBy(selections, ({ count }) => count);
  const job: Required<PrintJob> = {
    key: `labels:${source.id}`,
    name: t('title'),
    run: (context) => printLabels(context, selections),
    createPdf: (context) => createLabelsPdf(context, selections),
  };

  function setCount(key: string, count: number): void {
    setPreviewKey(key);
    setChoices({ preset, countByKey: { ...countByKey, [key]: count } });
  }

  const header = previewCandidate && (
    <>
      <LabelPreview candidate={previewCandidate} media={media} />
      <LabelSizeSetting value={media.size} />
      <MissingBarcodesBanner selections={selections} />
      {source.kind === 'purchase' && (
        <ChipGroup
          scrolls
          options={PRESETS.map((value) => ({ value, label: t(`presets.${value}`) }))}
          value={Object.keys(countByKey).length === 0 ? preset : undefined}
          onChange={(value) => setChoices({ preset: value, countByKey: {} })}
        />
      )}
      {candidates.some(({ suggestedCounts }) => suggestedCounts.purchasedUnit !== suggestedCounts.baseUnit) && (
        <SwitchRow label={t('countsBaseUnits')} value={countsBaseUnits} onChange={setCountsBaseUnits} />
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={<SharePdfButton isCompact disabled={labelCount === 0} createPdf={job.createPdf} />}
      footer={<PrintButton label={t('print', { labelCount })} disabled={labelCount === 0} job={job} />}
    >
      <VirtualList
        rows={selections}
        getKey={({ candidate }) => candidate.key}
        header={header}
        emptyState={<EmptyState icon="label-outline" title={t('emptyTitle')} />}
        renderRow={({ candidate, count }) => (
          <LabelRow
            candidate={candidate}
            count={count}
            onPreview={() => setPreviewKey(candidate.key)}
            onChangeCount={(nextCount) => setCount(candidate.key, nextCount)}
          />
        )}
      />
      <PrintFailureSheet jobKey={job.key} />
    </Screen>
  );
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactElement {
  const { t } = useTranslation('printing', { keyPrefix: 'labels' });
  const candidatesQuery = useServiceQuery(listLabelCandidates, route.params);
  const settingsQuery = useServiceQuery(getPrinterSettings, undefined);
  return (
    <QueryScreen title={t('title')} query={settingsQuery}>
      {(settings) => (
        <QueryScreen title={t('title')} query={candidatesQuery}>
          {(candidates) => <LabelsEditor source={route.params} candidates={candidates} media={settings.label} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
