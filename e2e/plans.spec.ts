import { endShare } from '@ride/client/access/shares';
import { createRider, grantAccess } from '@ride/server/test/factories';
import { createSyncedPlan } from '@ride/server/test/planFactories';
import { expect, test } from './support/fixtures';

test('saves the order of steps after a drag', async ({ rider, openPhone }) => {
  await createSyncedPlan(rider);
  const phone = await openPhone(rider);
  await phone.openTab('Plans');
  await phone.pressControl(/^Transitions on a circle/);
  await phone.pressControl('Edit plan');
  const handles = phone.screen.getByTestId('step-drag-handle');
  const stepTexts = phone.getText(/^(Warm up|20 m circle|Canter large)/);

  await handles.first().hover();
  const [startBox, endBox] = [await handles.first().boundingBox(), await handles.nth(1).boundingBox()];
  if (!startBox || !endBox) throw new Error('a drag handle has no bounding box');
  await phone.page.mouse.down();
  await phone.page.mouse.move(endBox.x + endBox.width / 2, endBox.y + endBox.height * 0.75, { steps: 20 });
  await expect
    .poll(async () => (await handles.nth(1).boundingBox())?.y)
    .toBeLessThan((startBox.y + endBox.y) / 2);
  await phone.page.mouse.up();
  await phone.getControl(/^1 ?20 m circle/).waitFor();
  await phone.pressControl('Save plan');
  await phone.getControl('Edit plan').waitFor();

  await expect(stepTexts).toHaveText([/^20 m circle/, /^Warm up/, /^Canter large/]);
});

test('closes a trainer’s editor when the rider stops sharing', async ({ server, rider, openPhone }) => {
  const trainer = await createRider(server);
  const grantId = await grantAccess(server, rider, trainer);
  const phone = await openPhone(trainer);
  await phone.openTab('Plans');
  await phone.pressControl(/^Your riders/);
  await phone.pressControl(/^Maya Reed/);
  await phone.pressControl('Nothing planned. Plan Saturday 15 May');
  await phone.pressControl(/^Trot intervals/);
  await phone.getControl('Save plan').waitFor();

  await endShare(rider.database, grantId);
  await rider.sync();
  await phone.returnToForeground();

  await expect(phone.getControl('Calendar not shared', 'heading')).toBeVisible();
});
