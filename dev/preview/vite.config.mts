import { defineConfig } from 'vite';

const { PORT = '5173', BACKEND_URL, API_KEY } = process.env;

// Libraries such as react-native-svg keep their browser code in `.web.*` files, and JSX in `.js`.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: import.meta.dirname,
  define: {
    global: 'globalThis',
    'import.meta.env.BACKEND_URL': JSON.stringify(BACKEND_URL ?? ''),
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { rolldownOptions: { moduleTypes } },
  server: {
    host: '127.0.0.1',
    port: Number(PORT),
    strictPort: true,
    // The backend sends no CORS headers, and the proxy keeps API_KEY out of the page.
    proxy: BACKEND_URL
      ? {
          '/backend/': {
            target: BACKEND_URL,
            changeOrigin: true,
            headers: API_KEY ? { 'X-Api-Key': API_KEY } : {},
            rewrite: (path) => path.replace('/backend/', '/'),
          },
        }
      : {},
  },
});
