import { createTemporaryFilePath } from '@retail/core/platform';
import type { AppPlatform } from './appPlatform';

export type SendMethod = 'shareFile' | 'saveFile';

export interface GeneratedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Shares or saves a file that was built in memory. Resolves to false if the user cancels. */
export async function sendFile(
  platform: AppPlatform,
  method: SendMethod,
  { name, mimeType, bytes }: GeneratedFile,
): Promise<boolean> {
  const path = await createTemporaryFilePath(platform, name);
  await platform.files.writeFile(path, bytes);
  return platform.sharing[method]({ path, mimeType });
}
