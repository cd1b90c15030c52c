import { ApiError } from '@retail/common/api';
import { Semaphore } from 'async-mutex';
import { fork } from 'node:child_process';
import { runWithPermit } from '../../ai/concurrency';
import type { PdfSource } from '../../dependencies';
import type { PdfJobName, PdfJobReply, PdfJobRequest, PdfJobResult } from './pdfProcess';

const MAX_PROCESS_COUNT = 2;
/** 512 MB each for the JavaScript heap and for PDFium, whose memory has pages of 64 KB. */
const MEMORY_FLAGS = ['--max-old-space-size=512', '--wasm-max-mem-pages=8192'];

const semaphore = new Semaphore(MAX_PROCESS_COUNT);

class PdfProcessError extends Error {}

/** Runs a job in a child process. Unlike a worker thread, a process can have a limit on WebAssembly memory. */
export async function runPdfJob<Name extends PdfJobName>(
  name: Name,
  source: PdfSource,
  signal: AbortSignal,
): Promise<PdfJobResult<Name>> {
  const reply = await runWithPermit(semaphore, () => requestReply({ name, source }, signal), signal);
  if ('error' in reply) throw new ApiError('unreadableFile', {}, { cause: reply.error });
  return reply.result as PdfJobResult<Name>;
}

function requestReply(request: PdfJobRequest, signal: AbortSignal): Promise<PdfJobReply> {
  return new Promise((resolve, reject) => {
    const child = fork(new URL('./pdfProcess.ts', import.meta.url), {
      execArgv: ['--import', 'tsx', ...MEMORY_FLAGS],
      cwd: import.meta.dirname,
      // The process parses untrusted files, so it inherits no secrets.
      env: {},
      serialization: 'advanced',
      stdio: 'ignore',
      signal,
      killSignal: 'SIGKILL',
    });
    child.once('message', (reply: PdfJobReply) => {
      resolve(reply);
      child.disconnect();
    });
    child.on('error', reject);
    child.once('exit', (exitCode, signalName) =>
      reject(new PdfProcessError(`PDF process exited without a reply: exitCode=${exitCode}, signal=${signalName}`)),
    );
    child.send(request);
  });
}
