import appConfig from '../../app.json';
import { parseServerUrl } from './serverUrl';

const RELEASE = { isHttpAllowed: false };

it.each([null, undefined, ''])('has no server for %p', (serverUrl) => {
  expect(parseServerUrl(serverUrl, RELEASE)).toBeNull();
});

it('removes a trailing slash', () => {
  expect(parseServerUrl('https://shop.example/api/', RELEASE)).toBe('https://shop.example/api');
});

it('refuses HTTP in a release build', () => {
  expect(() => parseServerUrl('http://shop.example', RELEASE)).toThrow('requires HTTPS');
});

it('accepts HTTP in a debug build', () => {
  expect(parseServerUrl('http://shop.example:3000', { isHttpAllowed: true })).toBe('http://shop.example:3000');
});

it.each(['shop.example', 'https://', 'https://shop.example?key=1'])('refuses the malformed URL %s', (serverUrl) => {
  expect(() => parseServerUrl(serverUrl, RELEASE)).toThrow('Invalid server URL');
});

it('accepts the URL in app.json for a release', () => {
  expect(() => parseServerUrl(appConfig.serverUrl, RELEASE)).not.toThrow();
});
