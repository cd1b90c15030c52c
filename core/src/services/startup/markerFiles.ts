import type { CorePlatform } from '../../platform';

// A marker file records that this installation has created the catalog or a database, which distinguishes their loss
// from a first run. Secure storage cannot: Android can lose it, and iOS keeps it after an uninstall.

function getMarkerPath({ files }: CorePlatform, name: string): string {
  return `${files.persistentDirectory}/${name}.marker`;
}

export function hasMarker(platform: CorePlatform, name: string): Promise<boolean> {
  return platform.files.exists(getMarkerPath(platform, name));
}

export function writeMarker(platform: CorePlatform, name: string): Promise<void> {
  return platform.files.writeFile(getMarkerPath(platform, name), Uint8Array.of(1));
}

export function removeMarker(platform: CorePlatform, name: string): Promise<void> {
  return platform.files.remove(getMarkerPath(platform, name));
}
