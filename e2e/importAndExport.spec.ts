import { readFile } from 'node:fs/promises';
import { buildGpx } from '@ride/activity-files/test/activityFixtures';
import { createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import { readZip } from '@ride/server/test/zipFiles';
import { downloadSharedFile } from './support/downloadSharedFile';
import { expect, test } from './support/fixtures';
import { chooseImportFiles, openDataScreen } from './support/importFiles';
import { recordRide } from './support/recording';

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

test('keeps the chosen horse after a failed upload', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider, { name: 'Atlas' });
  await createSyncedHorse(rider, { name: 'Juniper' });
  const phone = await openPhone(rider);
  await phone.page.route(/\/v1\/imports\?.*fileName/, (route) => route.abort());
  await openDataScreen(phone, 'Import rides');
  await phone.pressControl('Juniper', 'radio');

  await chooseImportFiles(phone, { 'forest.gpx': buildGpx() });
  await phone.pressDialogButton('OK');

  await expect(phone.getControl('Juniper', 'radio')).toBeChecked();
});

test('shares the whole account as a ZIP', async ({ rider, openPhone }) => {
  await createSyncedSession(rider, { notes: 'Forward and relaxed' });
  const phone = await openPhone(rider);
  await openDataScreen(phone, 'Export your data');

  await phone.pressControl('Export everything');

  const files = await readZip(await readFile(await downloadSharedFile(phone, /\.zip$/)));
  expect(files.get('sessions.csv')?.toString()).toContain('Forward and relaxed');
});

test('shares a ride as GPX while offline', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.setAirplaneMode(true);
  await recordRide(phone, ['trot', 30]);

  await phone.pressControl('Export GPX');

  expect(await readFile(await downloadSharedFile(phone, '2027-05-14-morning-ride.gpx'), 'utf8')).toContain(
    '<trkpt',
  );
});
