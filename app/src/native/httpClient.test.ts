import FormData from 'react-native/Libraries/Network/FormData';
import { nativeHttpClient } from './httpClient';

const PAGE = { fieldName: 'file', path: '/data/my scans/1.jpeg', mimeType: 'image/jpeg' };

/** Starts an upload against a mock of `XMLHttpRequest`, with React Native's own `FormData`. */
async function startUpload(options = {}) {
  const xhr = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(() => xhr.onabort()),
  };
  Object.assign(globalThis, { FormData, XMLHttpRequest: jest.fn(() => xhr) });
  const outcome = nativeHttpClient
    .sendRequest({
      method: 'POST',
      url: 'https://server.test/scan',
      headers: {},
      body: [PAGE],
      idleTimeoutMs: 1000,
      ...options,
    })
    .catch(() => 'rejected');
  await jest.advanceTimersByTimeAsync(0);
  return { xhr, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a file by its URI', async () => {
  const { xhr } = await startUpload();

  expect(xhr.send.mock.calls[0][0].getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///data/my%20scans/1.jpeg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});

it('rejects after the idle timeout', async () => {
  const { outcome } = await startUpload();

  jest.advanceTimersByTime(1000);

  expect(await outcome).toBe('rejected');
});

it('does not time out while the upload progresses', async () => {
  const { xhr } = await startUpload();

  jest.advanceTimersByTime(900);
  xhr.upload.onprogress({ loaded: 1, total: 4 });
  jest.advanceTimersByTime(900);

  expect(xhr.abort).not.toHaveBeenCalled();
});

it('rejects when its signal aborts', async () => {
  const controller = new AbortController();
  const { outcome } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(await outcome).toBe('rejected');
});
