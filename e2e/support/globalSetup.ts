import { execFileSync } from 'node:child_process';
import createTemplateDatabase from '@ride/server/test/globalSetup';
import { preview } from 'vite';

/** Builds and serves the preview, and migrates the template database. Returns the teardown function. */
export default async function setUpEndToEndTests() {
  const dropTemplateDatabase = await createTemplateDatabase();
  execFileSync(
    'npm',
    ['run', '--silent', 'preview', '--workspace', '@ride/mobile', '--', 'build', '--logLevel', 'error'],
    { stdio: 'inherit' },
  );
  const previewServer = await preview({
    configFile: false,
    build: { outDir: 'apps/mobile/build/preview' },
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return async () => {
    await previewServer.close();
    await dropTemplateDatabase();
  };
}
