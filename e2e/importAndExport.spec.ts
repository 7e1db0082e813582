import { buildGpx } from '@ride/activity-files/test/activityFixtures';
import { createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { readZip } from '@ride/server/test/zipFiles';
import { expect, test } from './support/fixtures';
import { chooseImportFiles, openDataScreen } from './support/importFiles';
import type { Phone } from './support/Phone';

async function readSharedFile(phone: Phone): Promise<Buffer> {
  await phone.page.waitForFunction(() => window.device.shareSheet.sharedFiles.length > 0);
  return Buffer.from(
    await phone.page.evaluate(async () => {
      const response = await fetch(window.device.shareSheet.sharedFiles[0]?.uri ?? '');
      return [...new Uint8Array(await response.arrayBuffer())];
    }),
  );
}

test('imports a ride and names the cause of a skipped file', async ({ server, rider, openPhone }) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await openDataScreen(phone, 'Import rides');

  await chooseImportFiles(phone, { 'forest.gpx': buildGpx(), 'letter.gpx': 'Dear farrier' });
  await phone.getText('0 of 2 files').waitFor();
  await server.runJobs();

  await expect(phone.getText('This isn’t a GPX, TCX or FIT activity.')).toBeVisible();
  await phone.pressControl(/forest\.gpx/);
  await expect(phone.getText('Forêt de Rambouillet').first()).toBeVisible();
});

test('shares the whole account as a ZIP', async ({ rider, openPhone }) => {
  await createSyncedSession(rider, { notes: 'Forward and relaxed' });
  const phone = await openPhone(rider);
  await openDataScreen(phone, 'Export your data');

  await phone.pressControl('Export everything');

  const files = await readZip(await readSharedFile(phone));
  expect(files.get('sessions.csv')?.toString()).toContain('Forward and relaxed');
});
