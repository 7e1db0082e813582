import { buildGpx, buildTcx } from '@ride/activity-files/test/activityFixtures';
import { createSyncedHorse } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseImportFiles, openDataScreen } from '../support/importFiles';

test('import from setup to results', async ({ server, rider, openPhone }) => {
  await createSyncedHorse(rider);
  await createSyncedHorse(rider, { name: 'Atlas' });
  const phone = await openPhone(rider);
  await openDataScreen(phone, 'Import rides');
  await phone.getControl('Atlas', 'radio').waitFor();
  await captureScreen(phone, 'import', 'setup');

  await chooseImportFiles(phone, {
    'Sunday hack.gpx': buildGpx({ startTime: '2027-05-09T09:00:00Z', pointCount: 2400 }),
    'Beach ride.gpx': buildGpx({ pointCount: 1500 }),
    'commute.tcx': buildTcx({ startTime: '2026-11-03T08:00:00Z', pointCount: 900 }),
    'Beach ride copy.gpx': buildGpx({ pointCount: 1500 }),
    'Planned route.gpx': buildGpx().replace(/<time>.*?<\/time>/g, ''),
  });
  await phone.getText('0 of 5 files').waitFor();
  await captureScreen(phone, 'import', 'progress');

  await server.runJobs();
  await phone.getText(/commute\.tcx/).waitFor();
  await captureScreen(phone, 'import', 'results');

  await phone.pressControl('Import more');
  await phone.getControl('Choose files').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'import', 'offline');
});

test('export', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await openDataScreen(phone, 'Export your data');
  await phone.getControl('Export everything').waitFor();
  await captureScreen(phone, 'export', 'ready');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'export', 'offline');
});
