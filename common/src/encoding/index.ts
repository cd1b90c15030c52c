import { getEncoding } from 'encoding-sniffer/sniffer';
import isUtf8 from 'isutf8';

/**
 * Decodes valid UTF-8 as such. Any other file has the encoding that its byte order mark, XML declaration or HTML `meta`
 * element names, or Windows-1256, which Excel uses on Arabic Windows. Throws a `RangeError` for a declared encoding
 * that the runtime's `TextDecoder` lacks.
 */
export function decodeText(bytes: Uint8Array): string {
  const encoding = isUtf8(bytes) ? 'utf-8' : getEncoding(bytes, { defaultEncoding: 'windows-1256' });
  return new TextDecoder(encoding).decode(bytes);
}
