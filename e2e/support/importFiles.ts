import type { Route } from '@playwright/test';
import type { Phone } from './Phone';

export async function openDataScreen(phone: Phone, rowTitle: 'Import rides' | 'Export your data') {
  await phone.pressControl('Settings');
  await phone.pressControl(rowTitle);
}

/** Picks the files on the Import screen. */
export async function chooseImportFiles(phone: Phone, files: Record<string, string | Buffer>) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl('Choose files');
  await (
    await fileChooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Leaves the phone's requests to `path` unanswered. The returned function fails them, and lets later ones pass. */
export async function stallRequests(phone: Phone, path: string): Promise<() => Promise<void>> {
  const stalledRoutes: Route[] = [];
  let isStalled = true;
  await phone.page.route(
    (url) => url.pathname === path,
    (route) => (isStalled ? stalledRoutes.push(route) : route.continue()),
  );
  return async () => {
    isStalled = false;
    await Promise.all(stalledRoutes.map((route) => route.abort()));
  };
}
