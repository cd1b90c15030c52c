interface LimitCase {
  name: string;
  /** The code of the refusal, or `completed`. */
  expected: string;
  /** Resolves to the actual outcome. */
  run(): Promise<string>;
  getPeakMegabytes?(): Promise<number>;
}

async function getOwnPeakMegabytes() {
  return Math.round(process.resourceUsage().maxRSS / 1024);
}

/** Prints one row of `npm run test:limits`. An unexpected outcome sets the process's exit code. */
export async function checkLimit({ name, expected, run, getPeakMegabytes = getOwnPeakMegabytes }: LimitCase) {
  const startTime = performance.now();
  const outcome = await run();
  const duration = `${Math.round(performance.now() - startTime)} ms`;
  const memory = `${await getPeakMegabytes()} MB`;
  const verdict = outcome === expected ? 'passed' : `FAILED: expected=${expected}`;
  console.log(`${name.padEnd(50)} ${outcome.padEnd(27)} ${duration.padStart(9)} ${memory.padStart(7)}  ${verdict}`);
  if (outcome !== expected) process.exitCode = 1;
}
