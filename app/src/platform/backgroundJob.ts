import type { Session } from '@retail/core/services/framework';
import type { i18n } from 'i18next';
import type { AppPlatform } from './appPlatform';

export interface JobContext {
  /** The owner's session: jobs also run while the app is locked or closed. */
  session: Session;
  platform: AppPlatform;
  i18n: i18n;
}

/** Runs at launch, on return to the foreground and periodically, so it must return quickly when nothing is due. */
export type BackgroundJob = (context: JobContext) => Promise<void>;
