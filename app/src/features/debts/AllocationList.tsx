import type { OpenItem } from '@retail/core/domain/debts';
import type { ReactElement } from 'react';
import { DocumentLines } from '../../components/DocumentLines';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { OpenItemRow } from './OpenItemRow';

interface AllocationListProps {
  title: string;
  allocations: OpenItem[];
  currency: string;
}

export function AllocationList({ title, allocations, currency }: AllocationListProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (allocations.length === 0) return null;
  return (
    <Section title={title}>
      <DocumentLines
        lines={allocations}
        renderLine={(item) => (
          <OpenItemRow
            item={item}
            currency={currency}
            showsChevron
            onPress={() => navigation.push('DocumentDetail', { documentId: item.documentId })}
          />
        )}
      />
    </Section>
  );
}
