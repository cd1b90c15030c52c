import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView(url) {
  return render(<NativeWebView url={url} allowedOrigins={['https://pay.example']} onError={jest.fn()} />);
}

it.each([
  ['https://pay.example/done?id=1', true],
  ['https://pay.example.other.example/', false],
  ['https://pay.example@other.example/', false],
  ['https://pay.example:8443/', false],
  ['http://pay.example/', false],
  ['tel:123', false],
])('allows navigation to %s: %s', async (url, isAllowed) => {
  await renderWebView('https://pay.example/1');

  expect(WebView.mock.lastCall[0].onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('refuses a first page of another origin', async () => {
  await expect(renderWebView('https://other.example/')).rejects.toThrow('URL has no allowed origin');
});
