import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { hasAllowedOrigin, requireAllowedOrigin, type WebViewProps } from '../platform/webView';

export function NativeWebView({ url, allowedOrigins, onError }: WebViewProps): ReactElement {
  return (
    <WebView
      // Android does not call `onShouldStartLoadWithRequest` for the first page.
      source={{ uri: requireAllowedOrigin(url, allowedOrigins) }}
      // The library matches this list by prefix, and opens every other URL in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => hasAllowedOrigin(request.url, allowedOrigins)}
      // A new window would bypass that check. Handling the event discards the window.
      onOpenWindow={noop}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      // The default error view is in English. The caller shows a translated one.
      renderError={() => <View />}
      startInLoadingState
      incognito
    />
  );
}
