import { once } from 'node:events';
import { appendFile, rename, rm, writeFile } from 'node:fs/promises';
import type { Readable, Writable } from 'node:stream';
import { getLocalDateTime } from '@retail/core/domain';
import { systemClock } from '@retail/core/platform';
import { throwOptionError } from './describeError';

/** What a command uses of its process. */
export interface Terminal {
  stdin: Readable;
  stdout: Writable;
  stderr: Writable;
  environment: Record<string, string | undefined>;
  /** Resolves when the user asks `start` to end. */
  waitForShutdown: () => Promise<unknown>;
}

export type Sink = (bytes: Uint8Array) => Promise<void>;

export function printLine(stream: Writable, text: string): void {
  stream.write(`${text}\n`);
}

export function formatTime(instant: number | null): string {
  if (instant === null) return '-';
  const { date, time } = getLocalDateTime(systemClock, instant);
  return `${date} ${time}`;
}

/** Sends what `produce` writes to `outputPath`, or else to standard output. A failure leaves an existing file as it was. */
export async function writeOutput(
  { stdout }: Terminal,
  outputPath: string | undefined,
  produce: (sink: Sink) => Promise<unknown>,
): Promise<void> {
  if (outputPath === undefined) {
    await produce(async (bytes) => {
      if (!stdout.write(bytes)) await once(stdout, 'drain');
    });
    return;
  }
  const partialPath = `${outputPath}.partial`;
  const throwOutputError = throwOptionError('--output', outputPath);
  await writeFile(partialPath, '', { mode: 0o600 }).catch(throwOutputError);
  try {
    await produce((bytes) => appendFile(partialPath, bytes));
    await rename(partialPath, outputPath).catch(throwOutputError);
  } finally {
    await rm(partialPath, { force: true });
  }
}

export function writeLines(terminal: Terminal, outputPath: string | undefined, lines: string[]): Promise<void> {
  return writeOutput(terminal, outputPath, (sink) => sink(Buffer.from(`${lines.join('\n')}\n`)));
}
