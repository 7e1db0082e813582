import { buildGpx, buildTcx } from '@ride/activity-files/test/activityFixtures';
import { createSyncedHorse } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseImportFiles, openDataScreen, stallRequests } from '../support/importFiles';
import { recordRide } from '../support/recording';

const FILES = {
  'Sunday hack.gpx': buildGpx({ startTime: '2027-05-09T09:00:00Z', pointCount: 2400 }),
  'Beach ride.gpx': buildGpx({ pointCount: 1500 }),
  'commute.tcx': buildTcx({ startTime: '2026-11-03T08:00:00Z', pointCount: 900 }),
  'Beach ride copy.gpx': buildGpx({ pointCount: 1500 }),
  'Planned route.gpx': buildGpx().replace(/<time>.*?<\/time>/g, ''),
};

test('import from setup to results', async ({ server, rider, openPhone }) => {
  await createSyncedHorse(rider);
  await createSyncedHorse(rider, { name: 'Atlas' });
  const phone = await openPhone(rider);
  await openDataScreen(phone, 'Import rides');
  await phone.getControl('Atlas', 'radio').waitFor();
  await captureScreen(phone, 'import', 'setup');

  await chooseImportFiles(phone, FILES);
  await phone.getText('0 of 5 files').waitFor();
  await captureScreen(phone, 'import', 'progress');

  await server.runJobs();
  await phone.getText(/commute\.tcx/).waitFor();
  await captureScreen(phone, 'import', 'results');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'import', 'results-offline');

  await phone.setAirplaneMode(false);
  await phone.pressControl('Import more');
  await phone.getControl('Choose files').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'import', 'offline');
});

test('import that loads slowly and fails', async ({ server, rider, openPhone }) => {
  await createSyncedHorse(rider, { name: 'Kilcullen Midnight Serenade of Ballymore' });
  const phone = await openPhone(rider);
  const failStatus = await stallRequests(phone, '/v1/imports');
  await openDataScreen(phone, 'Import rides');
  await phone.getControl('Loading', 'progressbar').waitFor();
  await captureScreen(phone, 'import', 'loading');

  await failStatus();
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone, 'import', 'error');

  await phone.pressControl('Try again');
  await phone.getControl('Choose files').waitFor();
  await captureScreen(phone, 'import', 'long-name');

  const failUpload = await stallRequests(phone, '/v1/imports');
  await chooseImportFiles(phone, { 'export_2027-05-14_all_activities_of_every_horse.zip': 'PK' });
  await phone.getText('Uploading').waitFor();
  await captureScreen(phone, 'import', 'uploading');

  await failUpload();
  await phone.pressDialogButton('OK');
  await chooseImportFiles(phone, { 'Vet invoice.pdf': '%PDF', 'rides.zip': 'PK' });
  await phone.getText('0 of 2 files').waitFor();
  await server.runJobs();
  await phone.getText('rides.zip').waitFor();
  await captureScreen(phone, 'import', 'nothing-imported');
});

test('import on the free tier, in miles', async ({ server, rider, openPhone }) => {
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await phone.setDate('2027-06-01T09:00');
  await openDataScreen(phone, 'Import rides');
  await chooseImportFiles(phone, {
    'Beach ride.gpx': FILES['Beach ride.gpx'],
    'commute.tcx': FILES['commute.tcx'],
  });
  await phone.getText('0 of 2 files').waitFor();
  await server.runJobs();
  await phone.getText(/commute\.tcx/).waitFor();
  await captureScreen(phone, 'import', 'results-locked');
});

test('export', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await openDataScreen(phone, 'Export your data');
  await phone.getControl('Export everything').waitFor();
  await captureScreen(phone, 'export', 'ready');

  const failExport = await stallRequests(phone, '/v1/export');
  await phone.pressControl('Export everything');
  await phone.getControl('Preparing your file…').waitFor();
  await captureScreen(phone, 'export', 'preparing');

  await failExport();
  await phone.getText('Couldn’t export your data').waitFor();
  await captureScreen(phone, 'export', 'error');

  await phone.pressDialogButton('OK');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'export', 'offline');
});

test('export with a session that is not uploaded', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.page.route('**/v1/sync/push', (route) => route.abort());
  await recordRide(phone, ['trot', 30]);
  await phone.goBack();
  await openDataScreen(phone, 'Export your data');
  await phone.getText(/will leave out 1 session/).waitFor();
  await captureScreen(phone, 'export', 'unsynced');
});
