import type { Phone } from './Phone';

/** Downloads a file that the app handed to the share sheet, and returns its path. */
export async function downloadSharedFile(phone: Phone, fileName: string | RegExp): Promise<string> {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.panel.getByRole('link', { name: fileName }).click(),
  ]);
  return download.path();
}
