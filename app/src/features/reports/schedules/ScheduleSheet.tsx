import {
  canViewReport,
  SCHEDULABLE_REPORT_NAMES,
  SCHEDULE_FREQUENCIES,
  WEEK_START_DAYS,
} from '@retail/core/domain/reports';
import { createReportSchedule } from '@retail/core/services/reports';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipField, SelectField } from '../../../components/form/ChoiceFields';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Sheet } from '../../../components/Sheet';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSessionState } from '../../../hooks/useSession';
import { useReportTitles } from '../useReportTitles';

export function ScheduleSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'schedules' });
  const titles = useReportTitles();
  const { user } = useSessionState();
  const { notifications } = usePlatform();
  const { showError, showToast } = useDialogs();
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(createReportSchedule, {
    defaultValues: { frequency: 'daily', weekStartDay: 'saturday' },
    onSuccess() {
      onDismiss();
      notifications
        .requestPermission()
        .then((isGranted) => showToast(t(isGranted ? 'created' : 'notificationsOff')), showError);
    },
  });
  const frequency = useWatch({ control, name: 'frequency' });
  const names = SCHEDULABLE_REPORT_NAMES.filter((name) => canViewReport(user, name));

  return (
    <Sheet
      title={t('create')}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('save')} isPending={isPending} onPress={submitForm} />}
    >
      <SelectField
        control={control}
        name="name"
        label={t('report')}
        options={names.map((value) => ({ value, label: titles[value] }))}
      />
      <ChipField
        control={control}
        name="frequency"
        label={t('frequency')}
        hint={t('frequencyHint')}
        options={SCHEDULE_FREQUENCIES.map((value) => ({ value, label: t(`frequencies.${value}`) }))}
      />
      {frequency === 'weekly' && (
        <ChipField
          control={control}
          name="weekStartDay"
          label={t('weekStartDay')}
          options={WEEK_START_DAYS.map((value) => ({ value, label: t(`weekdays.${value}`) }))}
        />
      )}
    </Sheet>
  );
}
