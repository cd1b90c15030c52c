export { ArchiveNoticeScreen } from './archive/ArchiveNoticeScreen';
export { ArchiveProvider } from './archive/ArchiveProvider';
export { useArchive } from './archive/useArchive';
export { BackupReminder } from './BackupReminder';
export { backupJobs } from './jobs';
export { OwnerPinResetScreen } from './OwnerPinResetScreen';
export { RestoreFlow } from './restore/RestoreFlow';
export { backupScreens, type BackupRoutes } from './routes';
