import { getToday } from '@retail/core/domain';
import { previewStatementDifference } from '@retail/core/domain/accounts';
import {
  deselectBankEntries,
  getReconciliationState,
  listUnclearedEntries,
  postBankReconciliation,
  saveStatementDraft,
  selectBankEntries,
  toggleBankEntry,
  type DraftKey,
  type ReconciliationState,
} from '@retail/core/services/accounts';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { AmountField } from '../../components/form/AmountField';
import { SwitchField } from '../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { DateField } from '../../components/form/DateField';
import { Column, Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useCorrectionQuery } from '../../hooks/useCorrectionQuery';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';
import { useSession, useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { usePostingForm } from '../documents';
import { CategoryField } from '../expenses';
import { UnclearedEntryRow } from './UnclearedEntryRow';

function Reconciliation({ book, state }: { book: DraftKey; state: ReconciliationState }): ReactElement {
  const { t } = useTranslation(['accounts', 'common', 'corrections']);
  const [searchText, setSearchText] = useState('');
  const session = useSession();
  const { showError } = useDialogs();
  const { formatAmount, getAccountName, getCurrency } = useFormat();
  const account = useSessionState().moneyAccounts.find(({ id }) => id === book.accountId);
  const today = getToday(usePlatform().clock);
  const { form, control, submitForm, isPending } = usePostingForm(postBankReconciliation, {
    ...book,
    statementDate: state.statementDate || today,
    statementBalance: state.statementBalance,
    isOverdrawn: state.isOverdrawn,
    adjustmentNote: t('reconciliation.adjustmentNote'),
  });
  const [statementDate, statementBalance, isOverdrawn = false] = useWatch({
    control,
    name: ['statementDate', 'statementBalance', 'isOverdrawn'],
  });
  const listEntries = useCorrectionQuery(listUnclearedEntries);
  const selectCommand = useCommand(selectBankEntries);
  const deselectCommand = useCommand(deselectBankEntries);
  const { currency } = book;
  const selectedIds = new Set(state.selectedIds);
  const difference = previewStatementDifference(
    { statementBalance, isOverdrawn },
    state.clearedBalance,
    getCurrency(currency),
  );

  // Saves each edit to the draft and then resets the dirty state, so leaving the screen needs no confirmation.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name === undefined) return;
          saveStatementDraft(session, { ...values, isOverdrawn: !!values.isOverdrawn }).then(
            () => form.reset(form.getValues(), { keepValues: true, keepErrors: true }),
            showError,
          );
        },
      }),
    [form, session, showError],
  );

  const header = (
    <Column gap="md">
      {account && (
        <Text variant="subtitle" bold>
          {getAccountName(account)}
        </Text>
      )}
      <DateField control={control} name="statementDate" label={t('reconciliation.statementDate')} />
      <AmountField
        control={control}
        name="statementBalance"
        label={t('reconciliation.statementBalance')}
        hint={
          state.previousDate === null
            ? undefined
            : t('reconciliation.previous', {
                date: state.previousDate,
                amount: formatAmount(state.openingBalance, currency),
              })
        }
        currency={currency}
      />
      <CollapsibleFields isInitiallyExpanded={state.isOverdrawn}>
        <SwitchField control={control} name="isOverdrawn" label={t('bank.overdrawn')} />
        <CategoryField control={control} name="adjustmentCategoryId" label={t('reconciliation.adjustmentCategory')} />
      </CollapsibleFields>
      <Section
        title={t('reconciliation.entries')}
        action={
          <Button
            variant="text"
            label={t('reconciliation.selectAll')}
            onPress={() => selectCommand.runCommand({ ...book, statementDate })}
          />
        }
      />
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
    </Column>
  );
  const footer = (
    <>
      <Row justify="space-between">
        <Figure
          variant="body"
          label={t('reconciliation.clearedBalance')}
          value={formatAmount(state.clearedBalance, currency)}
        />
        {difference !== null && (
          <Figure
            variant="body"
            label={t('reconciliation.difference')}
            value={formatAmount(difference, currency)}
            color={difference === 0 ? 'primary' : 'error'}
          />
        )}
      </Row>
      <Button
        label={t(book.correctedId ? 'corrections:preview' : 'reconciliation.finish')}
        onPress={submitForm}
        isPending={isPending}
      />
    </>
  );

  return (
    <Screen
      title={t('reconciliation.title')}
      scrolls={false}
      footer={footer}
      actions={
        <ActionMenu
          actions={[
            selectedIds.size > 0 && {
              label: t('reconciliation.deselectAll'),
              icon: 'checkbox-blank-outline',
              onPress: () => deselectCommand.runCommand(book),
            },
          ]}
        />
      }
    >
      <PagedList
        query={usePagedQuery(listEntries, { ...book, searchText })}
        header={header}
        getKey={(entry) => entry.documentId}
        renderRow={(entry) => (
          <UnclearedEntryRow
            entry={entry}
            currency={currency}
            isSelected={selectedIds.has(entry.documentId)}
            // `useCommand` would drop a tap that arrives while the previous one is being saved.
            onToggle={() => void toggleBankEntry(session, { ...book, documentId: entry.documentId }).catch(showError)}
          />
        )}
        emptyState={
          searchText ? (
            <EmptyState icon="magnify" title={t('common:noResults')} />
          ) : (
            <EmptyState icon="check-all" title={t('reconciliation.emptyTitle')} />
          )
        }
      />
    </Screen>
  );
}

export function BankReconciliationScreen({ route }: ScreenProps<'BankReconciliation'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { accountId, currency, corrects } = route.params;
  const book = { accountId, currency, correctedId: corrects?.id };
  return (
    <QueryScreen
      title={t('reconciliation.title')}
      query={useServiceQuery(useCorrectionQuery(getReconciliationState), book)}
    >
      {(state) => <Reconciliation book={book} state={state} />}
    </QueryScreen>
  );
}
