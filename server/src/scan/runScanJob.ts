import { ApiError } from '@retail/common/api';
import { Semaphore } from 'async-mutex';
import { fork } from 'node:child_process';
import { runWithPermit } from '../ai/concurrency';
import type { ScanJobName, ScanJobReply, ScanJobRequest, ScanJobResult, ScanJobSource } from './scanProcess';

const MAX_READING_PROCESS_COUNT = 2;
const MAX_OTHER_PROCESS_COUNT = 2;
/** 512 MB each for the JavaScript heap and for a WebAssembly module, whose memory has pages of 64 KB. */
const MEMORY_FLAGS = ['--max-old-space-size=512', '--wasm-max-mem-pages=8192', '--max-semi-space-size=4'];
/** V8 then optimizes only the hot loops of ONNX Runtime. Optimizing its other functions takes 200 MB and seconds. */
const COMPILER_FLAG = '--wasm-tiering-budget=300000000';
/** Makes glibc return the memory of freed images and compiled code. */
const ALLOCATOR_ENVIRONMENT = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' };

// Reading takes seconds a page, and must not delay the refusal of a file with too many pages.
const readingSemaphore = new Semaphore(MAX_READING_PROCESS_COUNT);
const otherSemaphore = new Semaphore(MAX_OTHER_PROCESS_COUNT);

class ScanProcessError extends Error {}

/** Runs a job in a child process, which `signal` kills. Unlike a worker thread, a process can have a limit on WebAssembly memory. */
export async function runScanJob<Name extends ScanJobName>(
  name: Name,
  source: ScanJobSource<Name>,
  signal: AbortSignal,
): Promise<ScanJobResult<Name>> {
  const semaphore = name === 'readInvoice' ? readingSemaphore : otherSemaphore;
  const reply = await runWithPermit(semaphore, () => requestReply({ name, source }, signal), signal);
  if ('result' in reply) return reply.result as ScanJobResult<Name>;
  const { error, ...details } = reply.refusal;
  throw new ApiError(error, details, { cause: reply.cause });
}

function requestReply(request: ScanJobRequest, signal: AbortSignal): Promise<ScanJobReply> {
  return new Promise((resolve, reject) => {
    const child = fork(new URL('./scanProcess.ts', import.meta.url), {
      execArgv: ['--import', 'tsx', ...MEMORY_FLAGS, COMPILER_FLAG],
      cwd: import.meta.dirname,
      // The process parses untrusted files, so it inherits no secrets.
      env: ALLOCATOR_ENVIRONMENT,
      serialization: 'advanced',
      stdio: 'ignore',
      signal,
      killSignal: 'SIGKILL',
    });
    child.once('message', (reply: ScanJobReply) => {
      resolve(reply);
      child.disconnect();
    });
    child.on('error', reject);
    child.once('exit', (exitCode, signalName) =>
      reject(new ScanProcessError(`Scan process exited without a reply: exitCode=${exitCode}, signal=${signalName}`)),
    );
    child.send(request);
  });
}
