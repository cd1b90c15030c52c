export interface WebViewProps {
  url: string;
  /** Such as `https://pay.example.com`, without a trailing slash. Navigation to any other origin is blocked. */
  allowedOrigins: readonly string[];
  /** Called when the page fails to load. */
  onError: () => void;
}

// React Native's `URL` does not follow the standard for credentials and backslashes, so this compares prefixes.
export function hasAllowedOrigin(url: string, allowedOrigins: readonly string[]): boolean {
  return allowedOrigins.some((origin) => url === origin || url.startsWith(`${origin}/`));
}

export function requireAllowedOrigin(url: string, allowedOrigins: readonly string[]): string {
  if (!hasAllowedOrigin(url, allowedOrigins))
    throw new Error(`URL has no allowed origin: url=${url}, allowedOrigins=${allowedOrigins.join(',')}`);
  return url;
}
