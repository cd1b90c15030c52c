import { sumBy } from 'es-toolkit';
import { Inflate, strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
/** Byte offsets in the header that precedes each entry's data. */
const LOCAL_HEADER = { flags: 6, nameLength: 26, extraLength: 28, name: 30 };
const UTF8_NAME_FLAG = 0x800;
/** An entry's data can be followed by its sizes, in 32 or 64 bits and with or without a signature. */
const DESCRIPTOR_LENGTHS = [0, 12, 16, 20, 24];
/** Small, since deflated data can expand about a thousand times in one call. */
const COMPRESSED_CHUNK_BYTES = 512;
const CHUNK_BYTES = 8 * 1024;

export interface ArchiveEntry extends UnzipFileInfo {
  storedBytes: Uint8Array;
}

function listDirectory(bytes: Uint8Array): UnzipFileInfo[] {
  const directory: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(file) {
      directory.push(file);
      return false;
    },
  });
  return directory;
}

/** The size of all entries once inflated, as the directory declares it. */
export function getContentByteCount(bytes: Uint8Array): number {
  return sumBy(listDirectory(bytes), ({ size, originalSize }) => Math.max(size, originalSize));
}

/**
 * Locates the entries of a ZIP file by the sizes in its directory, without inflating them. fflate's `Unzip` stream
 * searches for the end of an entry instead, and so cuts one whose compressed data happens to contain a signature.
 */
export function listArchiveEntries(bytes: Uint8Array): ArchiveEntry[] {
  const fileByName = new Map(listDirectory(bytes).map((file) => [file.name, file]));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const entries: ArchiveEntry[] = [];
  let offset: number | undefined = 0;
  while (offset !== undefined) {
    const nameEnd: number = offset + LOCAL_HEADER.name + view.getUint16(offset + LOCAL_HEADER.nameLength, true);
    const isUtf8 = view.getUint16(offset + LOCAL_HEADER.flags, true) & UTF8_NAME_FLAG;
    const name = strFromU8(bytes.subarray(offset + LOCAL_HEADER.name, nameEnd), !isUtf8);
    const file = fileByName.get(name);
    if (!file) throw new Error(`ZIP entry is not in the directory: name=${name}`);
    const start: number = nameEnd + view.getUint16(offset + LOCAL_HEADER.extraLength, true);
    entries.push({ ...file, storedBytes: bytes.subarray(start, start + file.size) });
    offset = DESCRIPTOR_LENGTHS.map((length) => start + file.size + length).find(
      (candidate) => view.getUint32(candidate, true) === LOCAL_HEADER_SIGNATURE,
    );
  }
  return entries;
}

/** Part names ignore case, and some Windows programs write them with backslashes. */
function normalizePartName(name: string): string {
  return name.replaceAll('\\', '/').toLowerCase();
}

export function findArchiveEntry(entries: readonly ArchiveEntry[], path: string): ArchiveEntry | undefined {
  return entries.find(({ name }) => normalizePartName(name) === normalizePartName(path));
}

function* splitBytes(bytes: Uint8Array, length: number): Generator<Uint8Array, void> {
  for (let offset = 0; offset < bytes.length; offset += length) yield bytes.subarray(offset, offset + length);
}

/** Yields the content in small chunks, and fails if it does not have the size that the directory declares. */
export function* inflateEntry({ name, compression, originalSize, storedBytes }: ArchiveEntry): Generator<Uint8Array> {
  if (compression === 0) return yield* splitBytes(storedBytes, CHUNK_BYTES);
  const outputs: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate((bytes) => {
    outputs.push(bytes);
    byteCount += bytes.length;
  });
  for (const input of splitBytes(storedBytes, COMPRESSED_CHUNK_BYTES)) {
    inflater.push(input);
    if (byteCount > originalSize) break;
    for (const output of outputs.splice(0)) yield* splitBytes(output, CHUNK_BYTES);
  }
  if (byteCount !== originalSize)
    throw new Error(`ZIP entry has the wrong size: name=${name}, declared=${originalSize}, inflated=${byteCount}`);
}
