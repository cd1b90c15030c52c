import type { DocumentLink } from '@retail/core/domain';
import { findVoidDetails, type VoidDetails } from '@retail/core/services/documents';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** Replaces the screen, so that moving between a document's versions stacks none. */
function VersionButton({ version }: { version: DocumentLink }): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      label={t('void.openDependent', { number: version.number })}
      onPress={() => navigation.replace('DocumentDetail', { documentId: version.id })}
    />
  );
}

/** Says who voided or corrected the document. `details` is undefined while it loads. */
export function VoidedBanner({ details }: { details: VoidDetails | null | undefined }): ReactElement {
  const { t } = useTranslation(['documents', 'corrections']);
  const { formatInstant } = useFormat();
  if (!details) return <Banner tone="error" message={t('statuses.voided')} />;
  const { userName, reason, replacement } = details;
  const time = formatInstant(details.postedAt);
  if (!replacement) return <Banner tone="error" message={t('voidedBanner', { userName, reason, time })} />;
  const lines = [
    t('corrections:replacedBanner', { userName, time, number: replacement.number }),
    reason && t('corrections:reasonLine', { reason }),
  ];
  return (
    <Banner tone="error" message={compact(lines).join('\n')}>
      <VersionButton version={replacement} />
    </Banner>
  );
}

export function ReplacementBanner({ original }: { original: DocumentLink }): ReactElement | null {
  const { t } = useTranslation('corrections');
  const { data: details } = useServiceQuery(findVoidDetails, original.id);
  if (!details) return null;
  return (
    <Banner message={t('replacementBanner', { number: original.number, userName: details.userName })}>
      <VersionButton version={original} />
    </Banner>
  );
}
