import { createAdminProgram } from './createAdminProgram';
import { runProgram } from './runProgram';

await runProgram(() => createAdminProgram(process.env, console).parseAsync());
