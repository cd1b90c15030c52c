import { Zip, ZipDeflate } from 'fflate';
import { concatenateBytes } from '../../printing';
import { CHUNK_LENGTH, type ByteSink } from '../reportWriter';

/** Text is deflated in chunks of about this length, so that no call blocks the thread for long. */
const DEFLATE_CHUNK_LENGTH = 8 * 1024;

export interface TextEntry {
  appendText(text: string): void;
  close(): void;
}

/** Streams a ZIP file. The compressed bytes of an entry stay in memory until all earlier entries are closed. */
export class ArchiveWriter {
  private readonly archive = new Zip();
  private readonly chunks: Uint8Array[] = [];
  private byteCount = 0;
  // Resolves with an error instead of rejecting, since nothing awaits it before `finishFile`.
  private readonly completion = new Promise<Error | null>((resolve) => {
    this.archive.ondata = (error, bytes, isLast) => {
      if (error) return resolve(error);
      this.chunks.push(bytes);
      this.byteCount += bytes.length;
      if (isLast) resolve(null);
    };
  });

  constructor(private readonly sink: ByteSink) {}

  openEntry(path: string): TextEntry {
    const entry = new ZipDeflate(path, { level: 1 });
    this.archive.add(entry);
    let pendingText = '';
    function deflateText(isLast: boolean): void {
      entry.push(new TextEncoder().encode(pendingText), isLast);
      pendingText = '';
    }
    return {
      appendText(text) {
        pendingText += text;
        if (pendingText.length >= DEFLATE_CHUNK_LENGTH) deflateText(false);
      },
      close: () => deflateText(true),
    };
  }

  addEntry(path: string, text: string): void {
    const entry = this.openEntry(path);
    entry.appendText(text);
    entry.close();
  }

  /** Sends the compressed bytes to the sink once there are `minByteCount` of them. */
  async flushBytes(minByteCount = CHUNK_LENGTH): Promise<void> {
    if (this.byteCount < minByteCount) return;
    this.byteCount = 0;
    await this.sink(concatenateBytes(this.chunks.splice(0)));
  }

  async finishFile(): Promise<void> {
    this.archive.end();
    const error = await this.completion;
    if (error) throw error;
    await this.flushBytes(0);
  }
}
