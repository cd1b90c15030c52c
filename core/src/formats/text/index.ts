import { analyse } from 'chardet';

const UNICODE_ENCODINGS: readonly string[] = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const SAMPLE_BYTES = 2 * 1024;

/** Decodes Unicode or Windows-1256. A short file is too little evidence to choose among all code pages. */
export function decodeText(bytes: Uint8Array): string {
  // ASCII is the same in all of them, so the sample starts at the first other byte.
  const sampleOffset = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const matches = analyse(bytes.subarray(sampleOffset, sampleOffset + SAMPLE_BYTES));
  const encoding = matches.find(({ name }) => UNICODE_ENCODINGS.includes(name))?.name ?? 'windows-1256';
  return new TextDecoder(encoding).decode(bytes);
}
