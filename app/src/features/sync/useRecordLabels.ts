import type { MasterKind } from '@retail/core/domain';
import type { FieldDifference } from '@retail/core/services/sync';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

const UNLABELED_DIFFERENCE: FieldDifference = { field: 'other', current: null, loser: null };

type Labels = Record<string, string | undefined>;

export interface RecordLabels {
  getKindLabel: (kind: MasterKind) => string;
  /** One row for each field that has a label, and one for all the others. */
  formatDifferences: (differences: FieldDifference[]) => Record<'label' | 'current' | 'loser', string>[];
}

/** The texts that compare two versions of a master record. */
export function useRecordLabels(): RecordLabels {
  const { t } = useTranslation(['sync', 'common']);
  const kindLabels: Labels = t('conflicts.kinds', { returnObjects: true });
  const fieldLabels: Labels = t('conflicts.fields', { returnObjects: true });
  const valueLabelsByField: Record<string, Labels> = {
    role: t('common:roles', { returnObjects: true }),
    taxClass: t('common:taxClasses', { returnObjects: true }),
    priceTier: t('common:priceTiers', { returnObjects: true }),
  };

  function formatLabel(field: string, unitName: string | undefined): string {
    return unitName ? t('conflicts.unitField', { field, unitName }) : field;
  }

  function formatValue(field: string, value: FieldDifference['current']): string {
    if (value === null) return t('conflicts.hiddenValue');
    if (typeof value === 'boolean') return t(value ? 'conflicts.yes' : 'conflicts.no');
    return valueLabelsByField[field]?.[value] ?? (value || '—');
  }

  return {
    getKindLabel: (kind) => kindLabels[kind] ?? t('conflicts.kinds.other'),
    formatDifferences(differences) {
      const [labeled, unlabeled] = partition(differences, ({ field }) => field in fieldLabels);
      return (unlabeled.length > 0 ? [...labeled, UNLABELED_DIFFERENCE] : labeled).map(
        ({ field, unitName, current, loser }) => ({
          label: formatLabel(fieldLabels[field] ?? '', unitName),
          current: formatValue(field, current),
          loser: formatValue(field, loser),
        }),
      );
    },
  };
}
