import { endShare } from '@ride/client/access/shares';
import { createRider, createSyncedHorse, grantAccess } from '@ride/server/test/factories';
import { createSyncedPlan } from '@ride/server/test/planFactories';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { seedCalendar } from '../support/seedCalendar';

const FURTHER_RIDER_NAMES = [
  'Alexandra Montgomery-Fitzwilliam',
  'Chloe Dubois',
  'Erik Johansson',
  'Hana Sato',
  'Liam O’Brien',
  'Priya Nair',
  'Tomás Herrera',
];

test('a trainer with twelve riders', async ({ server, rider, openPhone }) => {
  const trainer = await seedCalendar(server, rider);
  for (const displayName of FURTHER_RIDER_NAMES) {
    await grantAccess(server, await createRider(server, { displayName }), trainer);
  }
  const phone = await openPhone(trainer);
  await phone.getControl(/12 riders/).waitFor();
  await captureScreen(phone, 'timeline', 'trainer');

  await phone.openTab('Plans');
  await captureScreen(phone, 'plans', 'trainer');

  await phone.pressControl(/^Your riders/);
  await captureScreen(phone, 'trained-riders', 'populated');

  await phone.pressControl(/^Maya Reed/);
  await phone.getControl(/^Transitions on a circle/).waitFor();
  await captureScreen(phone, 'rider-calendar', 'week');

  await phone.pressControl(/^Rhythm in all gaits/);
  await phone.getText('Planned and ridden').waitFor();
  await captureScreen(phone, 'plan-detail', 'trainer-result');

  await captureLoadingAndError(phone, 'copy-plan', () => phone.pressControl('Copy to riders'));
  await phone.pressControl(/^Amara Diallo/, 'checkbox');
  await phone.pressControl(/^Chloe Dubois/, 'checkbox');
  await captureScreen(phone, 'copy-plan', 'selected');
});

test('the trainer of one horse, who then loses access', async ({ server, rider, openPhone }) => {
  const trainer = await createRider(server, { displayName: 'Ingrid Holm' });
  const horseId = await createSyncedHorse(rider, { name: 'Sir Reginald Featherstonehaugh the Third' });
  const grantId = await grantAccess(server, rider, trainer, { horseId, role: 'trainer' });
  await createSyncedPlan(rider, { horseId });
  const phone = await openPhone(trainer);
  await phone.openTab('Plans');
  await phone.pressControl(/^Your riders/);
  await phone.pressControl(/^Maya Reed/);
  await phone.getControl(/^Transitions on a circle/).waitFor();
  await captureScreen(phone, 'rider-calendar', 'horse-only');

  await phone.pressControl('Nothing planned. Plan Saturday 15 May');
  await phone.pressControl(/^Trot intervals/);
  await phone.getText('For Maya Reed').waitFor();
  await captureScreen(phone, 'plan-form', 'trainer');

  await endShare(rider.database, grantId);
  await rider.sync();
  await phone.returnToForeground();
  await phone.getText('Calendar not shared').waitFor();
  await captureScreen(phone, 'plan-form', 'not-shared');
});

test('a trainer whose last rider leaves', async ({ server, rider, openPhone }) => {
  const trainer = await createRider(server, { displayName: 'Ingrid Holm' });
  const grantId = await grantAccess(server, rider, trainer);
  const phone = await openPhone(trainer);
  await phone.openTab('Plans');
  await phone.pressControl(/^Your riders/);

  await endShare(rider.database, grantId);
  await rider.sync();
  await phone.returnToForeground();
  await phone.getText('No riders yet').waitFor();
  await captureScreen(phone, 'trained-riders', 'empty');
});
