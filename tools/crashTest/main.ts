import { program } from 'commander';
import { groupBy, mapValues } from 'es-toolkit';
import { parseCountOption } from '../parseCountOption';
import { runCrashTest, type CrashResult } from './runCrashTest';

const { runCount, seed: firstSeed } = program
  .name('npm run test:crash --')
  .description('Kills a process while it writes, then reopens its data and verifies it.')
  .option('--run-count <count>', 'number of kills', parseCountOption, 70)
  .option('--seed <seed>', 'seed of the first run; each further run adds 1', parseCountOption, 1)
  .parse()
  .opts<{ runCount: number; seed: number }>();

const results: CrashResult[] = [];
for await (const result of runCrashTest(firstSeed, runCount)) {
  const { seed, operationName, killPoint, failure } = result;
  console.log(`Seed ${seed} (${operationName}, write ${killPoint}) ${failure ? `FAILED\n${failure}` : 'passed'}`);
  results.push(result);
}

console.table(
  mapValues(
    groupBy(results, ({ operationName }) => operationName),
    (group) => ({
      kills: group.length,
      'before the end': group.filter(({ isFinished }) => !isFinished).length,
      failed: group.filter(({ failure }) => failure).length,
    }),
  ),
);
const passedCount = results.filter(({ failure }) => !failure).length;
console.log(`${passedCount} of ${runCount} runs passed.`);
process.exitCode = passedCount === runCount ? 0 : 1;
