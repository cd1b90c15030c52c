import { tryStartDevServer } from '../../server/dev/startDevServer';

// Port 0 selects a free port, so that two checkouts can run at once.
const server = await tryStartDevServer({ port: Number(process.env.SERVER_PORT ?? 0) });
// Vite passes `VITE_*` variables to the page. Without this one, the app has no server and says "Try later".
if (server) process.env.VITE_SERVER_URL = server.url;
await import('../../app/dev/startPreview');
