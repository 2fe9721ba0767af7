import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

// Libraries ship their browser implementations as `.web.*` files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// Several React Native libraries publish JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Compiles Reanimated worklets in app files, as babel.config.js does for Metro. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: 'react-native-reanimated',
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code: result?.code ?? source, map: null};
      },
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
  plugins: [createWorkletsPlugin()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  // Lets a test restart the app offline.
  preview: {headers: {'Cache-Control': 'max-age=86400'}},
  build: {
    outDir: path.join(PROJECT_DIRECTORY, '.cache/browser'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    // React Native libraries start most modules with an unused 'use client'.
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
}));
