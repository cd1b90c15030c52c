import { pickDirectory } from '@react-native-documents/picker';
import { BusinessRuleError } from '@retail/core/domain';
import { getFileName, type ExternalDirectories, type ExternalDirectory } from '@retail/core/platform';
import { NativeModules, Platform } from 'react-native';
import { ignoreCancellation } from './documentPickerErrors';

// The picker grants lasting access, but no installed library can write with it: Android needs `DocumentsContract`, and
// iOS must resolve the bookmark. ExternalDirectoryModule.kt and ExternalDirectory.m do only that.

function getNativeModule(): ExternalDirectories {
  return NativeModules.ExternalDirectory as ExternalDirectories;
}

export const nativeExternalDirectories: ExternalDirectories = {
  copyFile: (bookmark, sourcePath) => getNativeModule().copyFile(bookmark, sourcePath),
  removeFile: (bookmark, fileHandle) => getNativeModule().removeFile(bookmark, fileHandle),
};

/** The system's own providers hold the phone's storage, whose IDs are `volume:path`. Other providers' IDs are opaque. */
function describeAndroidDirectory(uri: string): ExternalDirectory {
  const isRemote = !uri.startsWith('content://com.android.');
  const name = isRemote ? '' : decodeURIComponent(uri).replace(/^.*[/:]/, '');
  return { bookmark: uri, name, isRemote };
}

/** Only iCloud Drive can be told from the phone's own storage by its path. */
function describeIosDirectory(uri: string, bookmark: string): ExternalDirectory {
  const path = decodeURIComponent(uri).replace(/\/$/, '');
  const name = getFileName(path);
  // The roots of iCloud Drive and of the phone's storage have internal names.
  const isRoot = name === 'com~apple~CloudDocs' || name === 'File Provider Storage';
  return { bookmark, name: isRoot ? '' : name, isRemote: path.includes('/Mobile Documents/') };
}

export async function pickExternalDirectory(): Promise<ExternalDirectory | null> {
  const directory = await pickDirectory({ requestLongTermAccess: true }).catch(ignoreCancellation);
  if (!directory) return null;
  if (directory.bookmarkStatus !== 'success') throw new BusinessRuleError('backupDirectoryUnavailable');
  const { uri, bookmark } = directory;
  return Platform.OS === 'android' ? describeAndroidDirectory(uri) : describeIosDirectory(uri, bookmark);
}
