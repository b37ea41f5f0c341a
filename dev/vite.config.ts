import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Libraries keep their browser builds in .web.js files. Our own source has no such twins.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Two libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs Reanimated's Babel plugin as Metro does, but on our source alone, which is far quicker. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(source, filename) {
    if (!filename.includes('/mobile/src/') || !source.includes('react-native-reanimated')) return;
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? source, map: null };
  },
};

export default defineConfig(({ mode }) => ({
  root: here('browser'),
  cacheDir: here('../.cache/vite'),
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [worklets],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: here('../.cache/dev-page'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: {
      moduleTypes,
      input: [here('browser/index.html'), here('browser/phone.html')],
      // "use client" means nothing outside server rendering.
      onLog: (level, log, report) =>
        void (log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log)),
    },
  },
}));
