import {join} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';

export default defineConfig({
  root: import.meta.dirname,
  base: '/desk/',
  cacheDir: join(import.meta.dirname, '../node_modules/.vite/desk'),
  build: {
    outDir: join(import.meta.dirname, '../dist/desk'),
    emptyOutDir: true,
    rolldownOptions: {checks: {bundlerTimings: false}},
    // One script, so that a page left open over a server update still has all its parts.
    chunkSizeWarningLimit: 1500,
  },
  plugins: [react(), compression({include: /\.(css|js)$/})],
});
