import {
  previewReviewRepair,
  repairReviewEntry,
  type RepairPreview,
  type ReviewEntry,
} from '@retail/core/services/review';
import type { Approval } from '@retail/core/services/framework';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { EffectList } from '../corrections';
import { RefusalSheet, useDocumentName } from '../documents';

const MAX_NAMED_DOCUMENTS = 5;

interface RepairButtonProps {
  entry: ReviewEntry;
  label: string;
  /** Says when the repair is the right one, and what to do otherwise. */
  hint: string;
}

interface ApprovedPreview {
  preview: RepairPreview;
  /** The confirmations that the preview needed. */
  approvals: readonly Approval[];
}

/** Shows what the `repairEntry` of the entry's kind would change, and runs it when the user confirms. */
export function RepairButton({ entry: { kind, key }, label, hint }: RepairButtonProps): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'repair' });
  const { showToast } = useDialogs();
  const getDocumentName = useDocumentName();
  const [approved, setApproved] = useState<ApprovedPreview | null>(null);
  const [refusal, setRefusal] = useState<unknown>(null);
  const input = { kind, key, reason: t('reason') };

  const previewCommand = useCommand<void, ApprovedPreview>(
    async (session, _, approvals = []) => ({
      preview: await previewReviewRepair(session, input, approvals),
      approvals,
    }),
    { onSuccess: setApproved, onError: setRefusal },
  );
  const repairCommand = useCommand<void, boolean>(
    (session, _, approvals = []) => repairReviewEntry(session, input, [...(approved?.approvals ?? []), ...approvals]),
    {
      onSuccess(isRepaired) {
        setApproved(null);
        showToast(t(isRepaired ? 'done' : 'alreadyDone'));
      },
    },
  );

  const voided = approved?.preview.voided ?? [];
  return (
    <>
      <Button
        grow
        variant="tonal"
        label={label}
        isPending={previewCommand.isPending}
        onPress={() => previewCommand.runCommand()}
      />
      {approved && (
        <Sheet
          title={label}
          onDismiss={() => setApproved(null)}
          footer={
            <Button
              label={t('confirm')}
              isPending={repairCommand.isPending}
              onPress={() => repairCommand.runCommand()}
            />
          }
        >
          <Text color="secondaryText">{hint}</Text>
          {voided.length > 0 && (
            <Banner
              tone="warning"
              message={
                voided.length > MAX_NAMED_DOCUMENTS
                  ? t('voidedCount', { total: voided.length })
                  : t('voidedNames', { names: voided.map(getDocumentName).join(' · ') })
              }
            />
          )}
          <EffectList title={t('effects')} effects={approved.preview} />
        </Sheet>
      )}
      {refusal !== null && <RefusalSheet title={t('refused')} error={refusal} onDismiss={() => setRefusal(null)} />}
    </>
  );
}
