/** A receipt or a label as a printer outputs it. `pixels` has one grey level per dot. */
export interface Printout {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
  copyCount: number;
}

export interface DecodedJob {
  printouts: Printout[];
  cutCount: number;
  drawerPulseCount: number;
}

function unpackRows(rows: Uint8Array[], blackBit: number, copyCount: number): Printout {
  const width = rows.reduce((maxLength, row) => Math.max(maxLength, row.length), 0) * 8;
  const pixels = new Uint8ClampedArray(width * rows.length);
  rows.forEach((row, y) => {
    for (let x = 0; x < width; x++) {
      const bit = ((row[x >> 3] ?? 0) >> (7 - (x % 8))) & 1;
      pixels[y * width + x] = bit === blackBit ? 0 : 255;
    }
  });
  return { width, height: rows.length, pixels, copyCount };
}

class ByteReader {
  offset = 0;

  constructor(readonly bytes: Uint8Array) {}

  get isAtEnd(): boolean {
    return this.offset === this.bytes.length;
  }

  readBytes(count: number): Uint8Array {
    if (this.offset + count > this.bytes.length)
      throw new Error(`Truncated job: offset=${this.offset}, count=${count}`);
    this.offset += count;
    return this.bytes.subarray(this.offset - count, this.offset);
  }

  readUint16(): number {
    const [low = 0, high = 0] = this.readBytes(2);
    return low + high * 256;
  }

  readRows(rowByteCount: number, rowCount: number): Uint8Array[] {
    return Array.from({ length: rowCount }, () => this.readBytes(rowByteCount));
  }

  /** Consumes the command and its parameters if it is next. */
  acceptCommand(prefix: number[], parameterCount = 0): boolean {
    const isNext = prefix.every((byte, index) => this.bytes[this.offset + index] === byte);
    if (isNext) this.readBytes(prefix.length + parameterCount);
    return isNext;
  }

  /** Consumes ASCII text that matches `pattern`, and returns its captured numbers. */
  readNumbers(pattern: RegExp): number[] {
    const match = pattern.exec(String.fromCharCode(...this.bytes.subarray(this.offset, this.offset + 128)));
    if (!match) throw new Error(`Unknown TSPL command: offset=${this.offset}`);
    this.readBytes(match[0].length);
    return match.slice(1).map(Number);
  }
}

function decodeEscPos(reader: ByteReader): DecodedJob {
  const job: DecodedJob = { printouts: [], cutCount: 0, drawerPulseCount: 0 };
  const rows: Uint8Array[] = [];
  while (!reader.isAtEnd) {
    if (reader.acceptCommand([0x1d, 0x76, 0x30, 0])) {
      rows.push(...reader.readRows(reader.readUint16(), reader.readUint16()));
    } else if (reader.acceptCommand([0x1b, 0x64], 1) || reader.acceptCommand([0x1d, 0x0c])) {
      job.printouts.push(unpackRows(rows.splice(0), 1, 1));
    } else if (reader.acceptCommand([0x1d, 0x56, 66], 1)) {
      job.cutCount++;
    } else if (reader.acceptCommand([0x1b, 0x70], 3)) {
      job.drawerPulseCount++;
    } else if (!reader.acceptCommand([0x1b, 0x40])) {
      throw new Error(`Unknown ESC/POS command: offset=${reader.offset}`);
    }
  }
  return job;
}

function decodeTspl(reader: ByteReader): DecodedJob {
  const printouts: Printout[] = [];
  while (!reader.isAtEnd) {
    const [rowByteCount = 0, rowCount = 0] = reader.readNumbers(
      /^SIZE \d+ mm,\d+ mm\r\nGAP \d+ mm,0 mm\r\nDIRECTION 1\r\nCLS\r\nBITMAP 0,0,(\d+),(\d+),0,/,
    );
    const rows = reader.readRows(rowByteCount, rowCount);
    const [copyCount = 0] = reader.readNumbers(/^\r\nPRINT 1,(\d+)\r\n/);
    printouts.push(unpackRows(rows, 0, copyCount));
  }
  return { printouts, cutCount: 0, drawerPulseCount: 0 };
}

/** Interprets ESC/POS or TSPL, and throws at any byte that belongs to no known command. */
export function decodePrintJob(bytes: Uint8Array): DecodedJob {
  const reader = new ByteReader(bytes);
  return bytes[0] === 0x1b ? decodeEscPos(reader) : decodeTspl(reader);
}
