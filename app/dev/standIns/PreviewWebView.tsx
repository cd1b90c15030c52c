import type { ReactElement } from 'react';
import { requireAllowedOrigin, type WebViewProps } from '../../src/platform/webView';

/** A browser hides a cross-origin frame's navigation and errors, so only the first URL is checked. */
export function PreviewWebView({ url, allowedOrigins }: WebViewProps): ReactElement {
  return (
    <iframe
      title="Simulated web view"
      src={requireAllowedOrigin(url, allowedOrigins)}
      sandbox="allow-forms allow-same-origin allow-scripts"
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
