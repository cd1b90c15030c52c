import { setExternalDirectory } from '@retail/core/services/backup';
import type { Session } from '@retail/core/services/framework';
import type { AppPlatform } from '../../platform/appPlatform';
import { runDailyBackup } from './jobs';

/** Opens the system's picker, and copies a backup at once, so that a directory that cannot be written is reported. */
export async function chooseBackupDirectory(session: Session, platform: AppPlatform): Promise<void> {
  const directory = await platform.filePicker.pickDirectory();
  if (!directory) return;
  await setExternalDirectory(session, directory);
  await runDailyBackup({ session, platform });
}
