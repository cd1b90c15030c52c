import { listOutdatedRevaluations, postRevaluation, type OutdatedRevaluation } from '@retail/core/services/accounts';
import { buildCorrectionInput, correctDocument } from '@retail/core/services/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';

function OutdatedBanner({ revaluation, bookedGain, presentGain }: OutdatedRevaluation): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'revaluation' });
  const { formatMoney } = useFormat();
  const canCorrect = usePermission('documents.void');
  const { runCommand, isPending } = useCommand(correctDocument);
  const { id: documentId, number, currency, businessDate, exchangeRate } = revaluation;
  const input = { id: useNewId(), currency, businessDate, exchangeRate };
  const gains = { bookedGain: formatMoney(bookedGain), presentGain: formatMoney(presentGain) };
  return (
    <Banner tone="warning" message={t('outdated', { number, date: businessDate, ...gains })}>
      {canCorrect && (
        <Button
          variant="text"
          label={t('update')}
          isPending={isPending}
          onPress={() => runCommand(buildCorrectionInput({ documentId, command: postRevaluation, input }))}
        />
      )}
    </Banner>
  );
}

export function OutdatedRevaluations(): ReactElement {
  const { data = [] } = useServiceQuery(listOutdatedRevaluations, undefined);
  return (
    <>
      {data.map((outdated) => (
        <OutdatedBanner key={outdated.revaluation.id} {...outdated} />
      ))}
    </>
  );
}
