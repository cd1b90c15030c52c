import { tryStartDevServer } from './startDevServer';

const server = await tryStartDevServer();
if (!server) process.exitCode = 1;
