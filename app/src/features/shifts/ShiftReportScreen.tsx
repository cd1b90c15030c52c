import type { StoredDocument } from '@retail/core/services/framework';
import { getShift } from '@retail/core/services/shifts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryScreen, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { DocumentScreen } from '../documents';
import { PrintActions } from '../printing';
import { ShiftReportSections } from './ShiftReportSections';

interface ShiftReportViewProps {
  title: string;
  shiftId: string;
  actions?: ReactNode;
  /** Shown unless the user can close the shift. */
  footer?: ReactNode;
}

export function ShiftReportView({ title, shiftId, actions, footer }: ShiftReportViewProps): ReactElement {
  const { t } = useTranslation('shifts');
  const navigation = useAppNavigation();
  const closeButton = (
    <Button label={t('countAndClose')} onPress={() => navigation.navigate('CloseShift', { shiftId })} />
  );
  return (
    <QueryScreen title={title} query={useServiceQuery(getShift, shiftId)}>
      {(shift) => (
        <Screen
          title={title}
          actions={
            <>
              <PrintActions document={{ type: 'shiftReport', id: shiftId }} />
              {actions}
            </>
          }
          footer={shift.canClose ? closeButton : footer}
        >
          <ShiftReportSections {...shift} />
        </Screen>
      )}
    </QueryScreen>
  );
}

export function ShiftReportScreen({ route, navigation }: ScreenProps<'ShiftReport'>): ReactElement {
  const { t } = useTranslation(['shifts', 'common']);
  const { shiftId, isJustClosed } = route.params;
  return (
    <ShiftReportView
      title={t('report')}
      shiftId={shiftId}
      footer={isJustClosed && <Button label={t('common:done')} onPress={() => navigation.popToTop()} />}
    />
  );
}

export function ShiftDocumentView({
  document,
  status,
}: StoredDocument<'shiftOpen'> | StoredDocument<'shiftClose'>): ReactElement {
  const shiftId = document.type === 'shiftOpen' ? document.id : document.closedShiftId;
  const query = useServiceQuery(getShift, shiftId);
  return (
    <DocumentScreen
      document={document}
      status={status}
      actions={<PrintActions document={{ type: 'shiftReport', id: shiftId }} />}
    >
      <QueryView query={query}>{(shift) => <ShiftReportSections {...shift} />}</QueryView>
    </DocumentScreen>
  );
}
