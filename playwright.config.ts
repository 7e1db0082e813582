import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(isExecutable);
  if (!path) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu-compositing', '--enable-unsafe-swiftshader', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'e2e/screens', testMatch: '*.screens.ts' },
  ],
});
