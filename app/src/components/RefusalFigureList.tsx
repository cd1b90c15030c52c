import { isolateLeftToRight } from '@retail/common/text';
import { formatDecimal, type RefusalFigure } from '@retail/core/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrencyNames } from '../hooks/format/useCurrencyNames';
import { useSessionState } from '../hooks/useSession';
import { CardList } from './Card';
import { ListRow } from './ListRow';
import { ValueChange } from './ValueChange';

/** The size of a cart, a draft or a count. `name` is its party's or its warehouse's. */
export function buildItemCountFigure(itemCount: number, name?: string | null): RefusalFigure {
  return { label: 'itemCount', name: name || undefined, value: formatDecimal(String(itemCount)) };
}

function formatNumber(text: string): string {
  return isolateLeftToRight(text.replace(/^-/, '−'));
}

function RefusalFigureRow({ label, name, before, value, unitName, currency }: RefusalFigure): ReactElement {
  const { t } = useTranslation('figureLabels');
  const { getCurrencySymbol } = useCurrencyNames();
  const { baseCurrency } = useSessionState();
  const currencySymbol = !!currency && currency !== baseCurrency.id && getCurrencySymbol(currency);
  const color = value.startsWith('-') ? 'error' : 'text';
  const after = formatNumber(value);
  return (
    <ListRow
      title={name ?? t(label)}
      boldTitle={name !== undefined}
      subtitle={name === undefined ? undefined : t(label)}
      value={before === undefined ? after : <ValueChange before={formatNumber(before)} after={after} color={color} />}
      valueColor={color}
      valueCaption={compact([currencySymbol, unitName]).join(' / ')}
    />
  );
}

/** What a confirmation or an approval changes. */
export function RefusalFigureList({ figures }: { figures?: readonly RefusalFigure[] }): ReactElement | null {
  if (!figures?.length) return null;
  return (
    <CardList>
      {figures.map((figure, index) => (
        <RefusalFigureRow key={index} {...figure} />
      ))}
    </CardList>
  );
}
