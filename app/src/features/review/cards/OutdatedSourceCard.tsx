import { RETURN_TYPES } from '@retail/core/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';
import { useDocumentText } from '../useDocumentText';

export function OutdatedSourceCard({ entry }: EntryCardProps<'outdatedSource'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'outdatedSource' });
  const describeDocument = useDocumentText();
  const buildLink = useDocumentLink();
  const { source, replacement, voidUserName, dependents } = entry;
  const [{ type, userName }] = dependents;
  const isReturn = RETURN_TYPES.some((returnType) => returnType === type);
  const cause = replacement ? 'corrected' : 'voided';
  const section = `${isReturn ? 'return' : 'other'}.${cause}` as const;
  const values = {
    source: describeDocument(source),
    dependents: dependents.map(describeDocument).join(' · '),
    voidUserName,
    userName,
  };
  return (
    <ReviewCard
      entry={entry}
      icon="swap-horizontal"
      title={t(`${section}.title`)}
      message={t(voidUserName === null ? 'droppedMessage' : `${cause}Message`, values)}
      links={compact([source, replacement, ...dependents]).map(buildLink)}
    >
      <RepairButton entry={entry} label={t(`${section}.action`)} hint={t(`${section}.hint`)} />
    </ReviewCard>
  );
}
