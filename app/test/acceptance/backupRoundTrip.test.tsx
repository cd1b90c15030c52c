import { BACKUP_PASSWORD } from '@retail/core/test/backupFixtures';
import { addItem } from '@retail/core/test/fixtures';
import { OWNER_PIN } from '@retail/core/test/testShop';
import { screen } from '@testing-library/react-native';
import { openBackupFile, openSettingsEntry } from '../support/backupInteractions';
import { fillField, openDrawerEntry, pressButton } from '../support/interactions';
import { createAppSession, launchUnlockedApp, unlockApp } from '../support/launchApp';

it('check 12: an item deleted after a backup returns when the backup is restored', async () => {
  const session = await createAppSession();
  await addItem(session, { name: 'Water' });
  await launchUnlockedApp(session);

  await openSettingsEntry('Backup and restore');
  await pressButton('Use a password instead of the code');
  await fillField('Backup password', BACKUP_PASSWORD);
  await fillField('Repeat the password', BACKUP_PASSWORD);
  await fillField('Your PIN', OWNER_PIN);
  await pressButton('Save');
  await pressButton('Back up to a file');
  await screen.findByText('The backup is ready');

  await openDrawerEntry('Items');
  await pressButton('Water');
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
  await screen.findByText('No items yet');

  session.platform.filePicker.queueFiles(...session.platform.sharing.sentFiles);
  await openSettingsEntry('Backup and restore');
  await openBackupFile();
  await fillField('Your PIN', OWNER_PIN);
  await pressButton('Restore');
  await unlockApp('Omar', OWNER_PIN);

  await openDrawerEntry('Items');
  expect(await screen.findByText('Water')).toBeVisible();
});
