/** Returns the configured URL without a trailing slash, or null if there is none. */
export function parseServerUrl(
  serverUrl: string | null | undefined,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): string | null {
  if (!serverUrl) return null;
  if (!/^https?:\/\/[^\s/?#][^\s?#]*$/.test(serverUrl)) throw new Error(`Invalid server URL: serverUrl=${serverUrl}`);
  if (!isHttpAllowed && !serverUrl.startsWith('https://'))
    throw new Error(`A release build requires HTTPS: serverUrl=${serverUrl}`);
  return serverUrl.replace(/\/+$/, '');
}
