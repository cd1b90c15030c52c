import type { Party } from '@retail/core/domain';
import { saveParty } from '@retail/core/services/parties';
import { createCustomer } from '@retail/core/services/sales';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { SearchInput } from '../../components/SearchInput';
import { Sheet } from '../../components/Sheet';
import { useNewId } from '../../hooks/useNewId';
import { usePermission } from '../../hooks/useSession';
import { PartyList } from './PartyList';

export interface PartyPickerProps {
  /** Without a role, every party is listed. */
  role?: 'customer' | 'supplier';
  /** The label of the button that selects no party. Without it, a party is required. */
  noPartyLabel?: string;
  /** Called after `onDismiss`. */
  onSelect: (party: Party | null) => void;
  onDismiss: () => void;
}

/** A cashier can add a customer, with a manager's approval. */
function getCreateCommand(role: PartyPickerProps['role']): typeof saveParty {
  return role === 'customer' ? createCustomer : saveParty;
}

function NewPartyFields({
  name,
  role,
  onSelect,
}: Pick<PartyPickerProps, 'role' | 'onSelect'> & { name: string }): ReactElement {
  const { t } = useTranslation(['parties', 'common']);
  const { control, submitForm, isPending } = useCommandForm(getCreateCommand(role), {
    defaultValues: { id: useNewId(), name, type: role ?? 'both' },
    onSuccess: onSelect,
  });
  return (
    <>
      <TextField control={control} name="name" label={t('common:name')} autoFocus />
      <TextField control={control} name="phone" label={t('phone')} inputMode="tel" />
      <Button label={t('common:save')} onPress={submitForm} isPending={isPending} />
    </>
  );
}

function PartyChoices({ role, noPartyLabel, onSelect }: Omit<PartyPickerProps, 'onDismiss'>): ReactElement {
  const { t } = useTranslation('parties');
  const canCreate = usePermission(getCreateCommand(role).permission);
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) return <NewPartyFields name={searchText} role={role} onSelect={onSelect} />;
  return (
    <>
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <PartyList search={{ searchText, role }} onSelect={onSelect} />
      {!!noPartyLabel && <Button variant="text" label={noPartyLabel} onPress={() => onSelect(null)} />}
      {canCreate && (
        <Button variant="tonal" icon="plus" label={t(`add.${role ?? 'any'}`)} onPress={() => setIsCreating(true)} />
      )}
    </>
  );
}

/** Searches parties, and creates a missing one in place. */
export function PartyPickerSheet({ onSelect, onDismiss, ...props }: PartyPickerProps): ReactElement {
  const { t } = useTranslation('parties');
  return (
    <Sheet title={t(`choose.${props.role ?? 'any'}`)} onDismiss={onDismiss} scrolls={false}>
      <PartyChoices
        {...props}
        onSelect={(party) => {
          onDismiss();
          onSelect(party);
        }}
      />
    </Sheet>
  );
}
