import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** The workspace packages are TypeScript source, so they are bundled. Every other package loads from node_modules. */
const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@ride/') ? null : { external: true },
    );
  },
};

await rm(new URL('../build', import.meta.url), { recursive: true, force: true });
await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: {
    main: './src/main.ts',
    'scripts/admin': './src/scripts/admin.ts',
    // The FIT reader starts this worker thread from a path beside its own module.
    decodeFitWorker: '../../packages/activity-files/src/fit/decodeFitWorker.js',
  },
  outdir: 'build',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  jsx: 'automatic',
  sourcemap: true,
  plugins: [externalPackagesPlugin],
  logLevel: 'info',
});
