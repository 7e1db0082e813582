import { findHorse } from '@ride/client/horses/horseQueries';
import { createRider, createSyncedHorse, createSyncedSession } from '@ride/server/test/factories';
import sharp from 'sharp';
import { choosePhoto } from './support/choosePhoto';
import { downloadSharedFile } from './support/downloadSharedFile';
import { expect, test } from './support/fixtures';
import { openHorse } from './support/horseSteps';

test('a photo added offline survives a restart and reaches a second phone', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await openHorse(phone, 'Juniper');
  await phone.setAirplaneMode(true);
  await phone.pressControl('Edit horse');
  await choosePhoto(phone);
  await phone.pressControl('Save horse');
  await phone.getControl('Photo of Juniper', 'img').waitFor({ state: 'attached' });

  await phone.restartApp();
  await expect
    .poll(async () => {
      await rider.sync();
      return (await findHorse(rider.database, horseId))?.isPhotoStored;
    })
    .toBe(true);
  const secondPhone = await openPhone(rider);
  await openHorse(secondPhone, 'Juniper');

  await expect(secondPhone.getControl('Photo of Juniper', 'img')).toBeAttached();
});

test('the horse that is not chosen after a lapse becomes read-only', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-05-01T00:00:00.000Z' });
  await createSyncedHorse(rider, { name: 'Atlas' });
  await createSyncedHorse(rider, { name: 'Juniper' });
  const phone = await openPhone(rider);

  await phone.pressControl('Juniper', 'radio');
  await phone.pressControl('Keep Juniper active');

  await phone.openTab('Horses');
  await expect(phone.getControl(/Read-only/)).toContainText('Atlas');
});

test('the monthly recap is shared as an image', async ({ rider, openPhone }) => {
  await createSyncedSession(rider, { horseId: await createSyncedHorse(rider) });
  const phone = await openPhone(rider);
  await openHorse(phone, 'Juniper');
  await phone.pressControl('Bests and recaps');

  await phone.pressControl('Share recap');

  const image = sharp(await downloadSharedFile(phone, 'Monthly recap.png'));
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
});
