import { listEventAccountTypes, type Cheque, type ChequeEventType } from '@retail/core/domain/cheques';
import { bounceCheque, clearCheque, depositCheque, type ChequeEventInput } from '@retail/core/services/cheques';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BusinessDateField } from '../../components/form/BusinessDateField';
import { MoneyAccountField } from '../../components/form/MoneyAccountField';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useOnlyBankAccountId } from '../../hooks/useBankAccounts';
import { useNewId } from '../../hooks/useNewId';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import { usePostingCommand } from '../corrections';

const EVENT_COMMANDS = { chequeDeposit: depositCheque, chequeClearance: clearCheque, chequeBounce: bounceCheque };

interface ChequeEventSheetProps extends CorrectionParameters {
  type: ChequeEventType;
  cheque: Cheque;
  initialValues: Omit<ChequeEventInput, 'id' | 'chequeId'>;
  isEndorsed: boolean;
  onDismiss: () => void;
}

export function ChequeEventSheet({
  type,
  cheque,
  initialValues,
  isEndorsed,
  corrects,
  onDismiss,
}: ChequeEventSheetProps): ReactElement {
  const { t } = useTranslation(['cheques', 'accounts', 'common']);
  const onlyBankAccountId = useOnlyBankAccountId();
  const { command, showReplacement, previewLabel } = usePostingCommand(EVENT_COMMANDS[type], corrects);
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(command, {
    defaultValues: {
      ...initialValues,
      id: useNewId(),
      chequeId: cheque.id,
      accountId: initialValues.accountId ?? onlyBankAccountId,
    },
    onSuccess: showReplacement ?? onDismiss,
  });
  return (
    <Sheet
      title={t(`actions.${type}`)}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={previewLabel ?? t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <Text color="secondaryText">{t(`eventMessages.${type}`)}</Text>
      {isEndorsed && <Text color="secondaryText">{t('endorsement.bounceMessage')}</Text>}
      {type !== 'chequeBounce' && (
        <MoneyAccountField
          control={control}
          name="accountId"
          label={t('accounts:account')}
          types={listEventAccountTypes(cheque, type)}
        />
      )}
      <BusinessDateField control={control} />
      <TextField control={control} name="note" label={t('common:note')} />
    </Sheet>
  );
}
