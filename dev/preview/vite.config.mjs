import { fileURLToPath } from 'node:url';
import { defineConfig, loadEnv } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship .web.js variants of their native modules.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

const environment = loadEnv('development', resolvePath('../..'), [
  'API_PORT',
  'PREVIEW_PORT',
]);
const target = `http://127.0.0.1:${environment.API_PORT ?? 8000}`;

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../build/vite'),
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { minify: false, rolldownOptions: { moduleTypes } },
  server: {
    host: '127.0.0.1',
    port: Number(environment.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api/': { target, rewrite: path => path.replace(/^\/api/, '') },
      '/socket.io/': { target, ws: true },
    },
  },
});
