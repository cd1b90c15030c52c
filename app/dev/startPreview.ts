import path from 'node:path';
import react from '@vitejs/plugin-react';
import { createServer } from 'vite';
import { createDevicePlugin } from './rpc/createDevicePlugin';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const dataDirectory = path.resolve(process.env.DATA_DIR ?? path.join(projectDirectory, '.data'));
// React Native libraries ship their browser code as `.web.*` files.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export const previewServer = await createServer({
  configFile: false,
  root: import.meta.dirname,
  plugins: [react(), createDevicePlugin(dataDirectory)],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: process.env.PORT !== undefined,
    // The default also serves `.data`, which holds database keys.
    fs: { allow: ['app', 'common', 'core', 'node_modules'].map((directory) => path.join(projectDirectory, directory)) },
  },
});
await previewServer.listen();
console.log(`Preview: ${previewServer.resolvedUrls?.local[0] ?? ''}`);
