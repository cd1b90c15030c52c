import { ALL_DATES, INVOICE_TYPES, type DateRange } from '@retail/core/domain';
import { PERIOD_PRESETS } from '@retail/core/domain/periods';
import { canViewDocumentType } from '@retail/core/services/documents';
import { INVOICE_STATUSES, listInvoiceUsers, type InvoiceSearch } from '@retail/core/services/invoices';
import { getParty } from '@retail/core/services/parties';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FilterChip, OptionFilter, type FilterProps } from '../../../components/FilterChip';
import { Row } from '../../../components/Layout';
import { PeriodSheet } from '../../../components/PeriodSheet';
import { usePresetRanges } from '../../../hooks/usePresetRanges';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { PartyPickerSheet } from '../../partyPicker';

export type InvoiceFilterValues = Pick<InvoiceSearch, 'type' | 'status' | 'range' | 'partyId' | 'userId'>;

function PeriodFilter({ label, value, onChange }: FilterProps<DateRange>): ReactElement {
  const { t } = useTranslation('documents', { keyPrefix: 'periods' });
  const ranges = usePresetRanges();
  const preset = PERIOD_PRESETS.find((candidate) => isEqual(ranges[candidate], value));
  return (
    <FilterChip
      label={label}
      valueText={value && t(preset ?? 'range', { from: value.from, to: value.to })}
      renderSheet={(onDismiss) => (
        <PeriodSheet
          presets={PERIOD_PRESETS}
          value={value ?? ALL_DATES}
          onSelect={(range) => onChange(isEqual(range, ALL_DATES) ? undefined : range)}
          onDismiss={onDismiss}
        />
      )}
    />
  );
}

function PartyFilter({ label, value, onChange }: FilterProps<string>): ReactElement {
  const { t } = useTranslation();
  const { data } = useServiceQuery(getParty, value ?? '', { enabled: value !== undefined });
  return (
    <FilterChip
      label={label}
      valueText={data?.party.name}
      renderSheet={(onDismiss) => (
        <PartyPickerSheet noPartyLabel={t('all')} onSelect={(party) => onChange(party?.id)} onDismiss={onDismiss} />
      )}
    />
  );
}

interface InvoiceFiltersProps {
  values: InvoiceFilterValues;
  onChange: (values: InvoiceFilterValues) => void;
}

export function InvoiceFilters({ values, onChange }: InvoiceFiltersProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { user } = useSessionState();
  const { data: users = [] } = useServiceQuery(listInvoiceUsers, undefined, {
    enabled: usePermission('documents.viewAll'),
  });
  const types = INVOICE_TYPES.filter((type) => canViewDocumentType(user, type));

  function bindFilter<Name extends keyof InvoiceFilterValues>(
    name: Name,
    label: string,
  ): FilterProps<InvoiceFilterValues[Name]> {
    return { label, value: values[name], onChange: (value) => onChange({ ...values, [name]: value }) };
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Row>
        <OptionFilter
          {...bindFilter('type', t('filters.type'))}
          options={types.map((value) => ({ value, label: t(`documentTypes.${value}`) }))}
        />
        <OptionFilter
          {...bindFilter('status', t('filters.status'))}
          options={INVOICE_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        />
        <PeriodFilter {...bindFilter('range', t('filters.period'))} />
        <PartyFilter {...bindFilter('partyId', t('filters.party'))} />
        {users.length > 1 && (
          <OptionFilter
            {...bindFilter('userId', t('filters.user'))}
            options={users.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Row>
    </ScrollView>
  );
}
