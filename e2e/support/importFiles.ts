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
