import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

interface ImportProgressProps {
  label: string;
  fraction: number;
  onStop: () => void;
}

/** The footer of a screen while a stage of the import runs. */
export function ImportProgress({ label, fraction, onStop }: ImportProgressProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  return (
    <>
      <Text color="secondaryText" align="center">
        {label}
      </Text>
      <ProgressBar fraction={fraction} label={label} />
      <Button variant="tonal" label={t('run.stop')} onPress={onStop} />
    </>
  );
}
