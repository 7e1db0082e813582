import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const CACHE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules/.cache/worklets');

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

/** Babel takes most of a build's time, so its output is cached until the next `npm ci`. */
async function compileWorklets(code: string, filename: string) {
  const cachePath = join(CACHE_DIRECTORY, createHash('sha256').update(filename).update(code).digest('hex'));
  if (existsSync(cachePath)) return { code: readFileSync(cachePath, 'utf8'), map: null };
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
  const compiledCode = result?.code ?? code;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(cachePath, compiledCode);
  return { code: compiledCode, map: null };
}

/** Runs Reanimated's Babel plugin, as Metro does, on the files that define worklets. */
function createWorkletsPlugin(filePattern: RegExp) {
  return {
    name: 'worklets',
    enforce: 'pre' as const,
    transform: { filter: { id: filePattern, code: WORKLET_PATTERN }, handler: compileWorklets },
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
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 10_000,
  },
}));
