import { createSyncedHorse } from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

// These screens show queries that start at launch, so they are loading only right after it.

/** The database stalls once the tab bar is on the screen, after the reads that precede the first render. */
async function restartWithStalledReads(phone: Phone) {
  await phone.page.addInitScript(() => {
    new MutationObserver((_records, observer) => {
      if (!document.querySelector('#phone [role=tablist]')) return;
      observer.disconnect();
      window.device.databaseStorage.setReadMode('stalled');
    }).observe(document, { childList: true, subtree: true });
  });
  await phone.restartApp();
}

test('screens right after the launch', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await phone.getControl('Record your first ride').waitFor();
  await restartWithStalledReads(phone);
  await phone.getControl('Loading', 'progressbar').waitFor();
  await captureScreen(phone, 'timeline', 'loading');

  await phone.openTab('Horses');
  await captureScreen(phone, 'horses', 'loading');

  await phone.openTab('Timeline');
  await phone.pressControl(/Settings/);
  await phone.pressControl(/^Sharing/);
  await captureScreen(phone, 'sharing', 'loading');

  await phone.page.evaluate(() => window.device.databaseStorage.setReadMode('failing'));
  await phone.pressDialogButton('OK');
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone, 'sharing', 'error');

  await phone.goBack();
  await phone.goBack();
  await phone.openTab('Horses');
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone, 'horses', 'error');
});

test('a database that cannot be opened', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  await phone.getControl('Record your first ride').waitFor();
  await phone.page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new Error('disk I/O error'));
  });
  await phone.restartApp();
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone, 'launch', 'database-error');
});
