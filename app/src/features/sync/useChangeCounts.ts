import type { UnsentChanges } from '@retail/core/services/sync';
import { useTranslation } from 'react-i18next';

/** Returns the function that names each kind of change that has a count. */
export function useChangeCounts(): (changes: UnsentChanges) => { name: string; count: number }[] {
  const { t } = useTranslation(['sync', 'documentTypes']);
  return ({ documentCounts, recordCount }) =>
    [
      ...documentCounts.map(({ type, count }) => ({ name: t(`documentTypes:${type}`), count })),
      { name: t('actions.unsentRecords'), count: recordCount },
    ].filter(({ count }) => count > 0);
}
