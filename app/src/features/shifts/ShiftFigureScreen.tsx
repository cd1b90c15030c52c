import { getShiftFigureValue, type ShiftFigure } from '@retail/core/domain';
import { getShift, listShiftEntries, type ShiftDetail, type ShiftEntry } from '@retail/core/services/shifts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DocumentRow } from '../documents';

function findCurrency(figure: ShiftFigure): string | undefined {
  return 'currency' in figure ? figure.currency : undefined;
}

function FigureHeader({ shift, figure }: { shift: ShiftDetail; figure: ShiftFigure }): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount, getCurrency, getCurrencySymbol } = useFormat();
  const value = getShiftFigureValue(shift.report, figure);
  const currency = getCurrency(findCurrency(figure)).id;
  const isCount = figure.kind === 'voids';
  return (
    <>
      <Figure
        centered
        label={`${t('shiftName', { number: shift.opening.number })} · ${shift.opening.userName}`}
        value={isCount ? String(value) : formatAmount(value, currency)}
        unit={isCount ? undefined : getCurrencySymbol(currency)}
      />
      {shift.closing && !isCount && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('asAtClosing')}
        </Text>
      )}
    </>
  );
}

function EntryRow({ entry: { document, value }, figure }: { entry: ShiftEntry; figure: ShiftFigure }): ReactElement {
  const { t } = useTranslation('shifts');
  const amount = useFormat().formatAmount(value, findCurrency(figure));
  if (!document) return <ListRow title={t('otherDevices')} subtitle={t('unattributedHint')} value={amount} />;
  return <DocumentRow row={document} value={figure.kind === 'voids' ? undefined : amount} canOpen={document.canOpen} />;
}

/** The documents that add up to a figure of a shift's report, each with its part of that figure. */
export function ShiftFigureScreen({ route }: ScreenProps<'ShiftFigure'>): ReactElement {
  const { t } = useTranslation('shifts');
  const { title, shiftId, figure } = route.params;
  const { data: shift } = useServiceQuery(getShift, shiftId);
  return (
    <Screen title={title} scrolls={false}>
      <PagedList
        query={usePagedQuery(listShiftEntries, { shiftId, figure })}
        header={shift && <FigureHeader shift={shift} figure={figure} />}
        getKey={({ document }, index) => `${document?.id}:${index}`}
        renderRow={(entry) => <EntryRow entry={entry} figure={figure} />}
        emptyState={<EmptyState icon="file-document-outline" title={t('noDocuments')} />}
      />
    </Screen>
  );
}
