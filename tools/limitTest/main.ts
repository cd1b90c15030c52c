import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Option, program } from 'commander';
import { parseCountOption } from '../parseCountOption';

const SUITE_PATHS = {
  invoices: 'core/test/limits/invoiceLimits.ts',
  csv: 'core/test/limits/csvLimits.ts',
  xlsx: 'core/test/limits/workbookLimits.ts',
  ubl: 'core/test/limits/ublLimits.ts',
  sync: 'core/test/limits/syncLimits.ts',
  server: 'server/test/process/serverLimits.ts',
};
const SUITE_NAMES = Object.keys(SUITE_PATHS);
const SUITE_TIMEOUT_MS = 15 * 60_000;

const { suite: suiteNames, heapMegabytes } = program
  .name('npm run test:limits --')
  .description('Tries each input limit from both sides under a heap limit. Prints the outcome, time and peak memory.')
  .addOption(new Option('--suite <names...>', 'suites to run').choices(SUITE_NAMES).default(SUITE_NAMES, 'all'))
  .option('--heap-megabytes <size>', "limit of each process's JavaScript heap", parseCountOption, 512)
  .parse()
  .opts<{ suite: (keyof typeof SUITE_PATHS)[]; heapMegabytes: number }>();

for (const name of suiteNames) {
  const child = fork(new URL(`../../${SUITE_PATHS[name]}`, import.meta.url), {
    execArgv: [...process.execArgv, `--max-old-space-size=${heapMegabytes}`],
    timeout: SUITE_TIMEOUT_MS,
  });
  await once(child, 'exit');
  if (child.exitCode === 0) continue;
  console.log(`Suite FAILED: name=${name}, exitCode=${child.exitCode}, signal=${child.signalCode}`);
  process.exitCode = 1;
}
