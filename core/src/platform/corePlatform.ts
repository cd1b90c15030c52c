import type { webcrypto } from 'node:crypto';
import type { Clock } from './clock';
import type { Files } from './files';
import type { SqlDriver } from './sql';

/** The part of Web Crypto that Node, browsers and react-native-quick-crypto all implement. */
export interface WebCrypto extends Pick<webcrypto.Crypto, 'getRandomValues'> {
  subtle: Pick<
    webcrypto.SubtleCrypto,
    'digest' | 'generateKey' | 'importKey' | 'exportKey' | 'deriveBits' | 'encrypt' | 'decrypt' | 'sign' | 'verify'
  >;
}

/** Small values that stay on this device: the keychain on a phone. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The adapters that every service needs. A service that needs another one takes it as a parameter. */
export interface CorePlatform {
  sql: SqlDriver;
  files: Files;
  secureStorage: SecureStorage;
  crypto: WebCrypto;
  clock: Clock;
  /** `YYYY-MM-DD`, in a phone's release. A first run on a date that is far from it needs confirmation. */
  buildDate?: string;
}
