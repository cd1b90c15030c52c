import type { Party } from '@retail/core/domain';
import { getParty } from '@retail/core/services/parties';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormField, type FieldProps } from '../../components/form/fieldRegistry';
import { PickerInput } from '../../components/form/PickerInput';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { PartyPickerSheet, type PartyPickerProps } from './PartyPickerSheet';

interface PartyFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<PartyPickerProps, 'role' | 'noPartyLabel'> {
  onSelect?: (party: Party | null) => void;
}

/** A form field whose value is a party's ID, or an empty string. */
export function PartyField<Values extends FieldValues>({
  role,
  noPartyLabel,
  onSelect,
  ...props
}: PartyFieldProps<Values>): ReactElement {
  const { value, setValue, error } = useFormField(props);
  const [isOpen, setIsOpen] = useState(false);
  const partyId = typeof value === 'string' ? value : '';
  const { data } = useServiceQuery(getParty, partyId, { enabled: partyId !== '' });

  return (
    <>
      <PickerInput
        label={props.label}
        hint={props.hint}
        error={error}
        valueText={data?.party.name}
        placeholder={noPartyLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PartyPickerSheet
          role={role}
          noPartyLabel={noPartyLabel}
          onDismiss={() => setIsOpen(false)}
          onSelect={(party) => {
            setValue(party?.id ?? '');
            onSelect?.(party);
          }}
        />
      )}
    </>
  );
}
