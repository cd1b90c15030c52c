import { sumBy } from 'es-toolkit';
import { SaxesParser } from 'saxes';
import { reportProgress, visitInSlices, type JobControl } from '../../../platform';
import { findArchiveEntry, inflateEntry, type ArchiveEntry } from './archive';

export type Attributes = Partial<Record<string, string>>;

/** Handlers by element name, without its namespace prefix. `text` is the content of an element without children. */
interface ElementHandlers {
  onStart?: Partial<Record<string, (attributes: Attributes) => void>>;
  onEnd?: Partial<Record<string, (text: string, attributes: Attributes) => void>>;
}

/** A part is missing, or is not well-formed XML in UTF-8. */
export class InvalidPartError extends Error {
  override name = 'InvalidPartError';
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Parses the XML parts of an archive as they inflate. Progress is the share of the archive's content read so far. */
export class PartReader {
  private readonly totalBytes: number;
  private readBytes = 0;

  constructor(
    private readonly entries: readonly ArchiveEntry[],
    private readonly control: JobControl,
  ) {
    this.totalBytes = sumBy(entries, ({ originalSize }) => originalSize);
  }

  async parsePart(path: string, { onStart = {}, onEnd = {} }: ElementHandlers): Promise<void> {
    const entry = findArchiveEntry(this.entries, path);
    if (!entry) throw new InvalidPartError(`Part is missing: path=${path}`);
    const parser = new SaxesParser({ xmlns: false, position: false });
    let text = '';
    parser.on('opentag', ({ name, attributes }) => {
      text = '';
      onStart[removePrefix(name)]?.(attributes);
    });
    parser.on('text', (content) => (text += content));
    parser.on('cdata', (content) => (text += content));
    parser.on('closetag', ({ name, attributes }) => onEnd[removePrefix(name)]?.(text, attributes));
    parser.on('error', ({ message }) => {
      throw new InvalidPartError(`Part is malformed: path=${path}, message=${message}`);
    });

    const decoder = new TextDecoder();
    await visitInSlices(inflateEntry(entry), (bytes) => {
      parser.write(decoder.decode(bytes, { stream: true }));
      this.readBytes += bytes.length;
      reportProgress(this.control, this.readBytes / this.totalBytes);
    });
    parser.close();
  }
}
