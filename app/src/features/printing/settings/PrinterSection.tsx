import { printTestLabel, printTestPage, type Printer, type PrinterRole } from '@retail/core/services/printing';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { PrintButton } from '../PrintActions';
import { PrintFailureSheet } from '../PrintFailures';
import { DiscoverySheet } from './DiscoverySheet';
import { useSettingsUpdate } from './useSettingsUpdate';

const TEST_PRINTS = { receipt: printTestPage, label: printTestLabel };

interface PrinterSectionProps {
  role: PrinterRole;
  printer: Printer | null;
  /** The printer's options, shown once it is chosen. */
  children: ReactNode;
}

export function PrinterSection({ role, printer, children }: PrinterSectionProps): ReactElement {
  const { t } = useTranslation('printing');
  const updateSettings = useSettingsUpdate();
  const [isDiscovering, setIsDiscovering] = useState(false);
  const testJob = { key: `test:${role}`, name: t('settings.testPage'), run: TEST_PRINTS[role] };

  function setPrinter(nextPrinter: Printer | null): void {
    setIsDiscovering(false);
    updateSettings({ [role]: { printer: nextPrinter } });
  }

  return (
    <Section title={t(`roles.${role}`)}>
      <CardList>
        <ListRow
          icon={printer ? 'printer-check' : 'printer-search'}
          title={printer?.name ?? t(`settings.choose.${role}`)}
          boldTitle={!!printer}
          subtitle={printer ? t('settings.change') : undefined}
          showsChevron={!printer}
          onPress={() => setIsDiscovering(true)}
          trailing={
            printer && (
              <IconButton
                icon="close"
                label={t('settings.forget', { name: printer.name })}
                onPress={() => setPrinter(null)}
              />
            )
          }
        />
        {printer && <PrintButton variant="text" label={t(`settings.test.${role}`)} job={testJob} />}
      </CardList>
      {printer && children}
      {isDiscovering && (
        <DiscoverySheet title={t(`roles.${role}`)} onSelect={setPrinter} onDismiss={() => setIsDiscovering(false)} />
      )}
      <PrintFailureSheet jobKey={testJob.key} />
    </Section>
  );
}
