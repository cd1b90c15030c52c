import { once } from 'node:events';
import { runProgram } from './runProgram';

const { argv, stdin, stdout, stderr, env } = process;

process.exitCode = await runProgram(argv.slice(2), {
  stdin,
  stdout,
  stderr,
  environment: env,
  waitForShutdown: () => Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]),
});
