import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

// Libraries ship their browser code in .web.* files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const WORKLET_PATTERN =
  /['"]worklet['"]|useAnimated(Style|Props|Reaction|ScrollHandler)\(|useDerivedValue\(|use\w+Gesture\(/;

/** Runs Reanimated's Babel plugin, as Metro does, on the files that define worklets. */
function createWorkletsPlugin(filePattern: RegExp) {
  return {
    name: 'worklets',
    enforce: 'pre' as const,
    transform: {
      filter: { id: filePattern, code: WORKLET_PATTERN },
      async handler(code: string, filename: string) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(/\.(tsx?|js)$/), react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'import.meta.env.SERVER_PORT': JSON.stringify(loadEnv(mode, REPOSITORY_DIRECTORY, 'PORT').PORT ?? '3000'),
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin(/\.js$/)] },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 10_000,
  },
}));
