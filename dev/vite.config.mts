import {fileURLToPath} from 'node:url';

import {transformAsync} from '@babel/core';
import {type Plugin, defineConfig} from 'vite';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser builds as `.web.*` files; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Applies the Babel plugin that Metro applies on the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const usesWorklets = /react-native-(reanimated|gesture-handler)/.test(
      source,
    );
    if (
      !usesWorklets ||
      !/\.tsx?$/.test(filename) ||
      filename.includes('node_modules')
    ) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? {code: result.code, map: result.map} : null;
  },
};

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../.cache/vite'),
  plugins: [workletsPlugin],
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      '@app': resolvePath('../src'),
      '@assets': resolvePath('../assets'),
      '@dev': resolvePath('.'),
    },
  },
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  build: {
    outDir: resolvePath('../dist/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
}));
