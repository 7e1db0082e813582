import { createSyncedPlan } from '@ride/server/test/planFactories';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const PLAN_NAME = /^Transitions on a circle/;

test('saves the order of steps after a drag', async ({ rider, openPhone }) => {
  await createSyncedPlan(rider);
  const phone = await openPhone(rider);
  await phone.openTab('Plans');
  await phone.pressControl(PLAN_NAME);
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

async function openPlan(phone: Phone) {
  await phone.openTab('Plans');
  await phone.pressControl(PLAN_NAME);
}

test('duplicates a plan', async ({ rider, openPhone }) => {
  await createSyncedPlan(rider);
  const phone = await openPhone(rider);
  await openPlan(phone);

  await phone.pressControl('Duplicate');
  await phone.pressControl(/^Duplicate to/);

  await expect(phone.getControl(PLAN_NAME)).toHaveCount(2);
});

test('offers a deleted plan’s template for a new plan', async ({ rider, openPhone }) => {
  await createSyncedPlan(rider);
  const phone = await openPhone(rider);
  await openPlan(phone);
  await phone.pressControl('Save as a template');
  await phone.pressDialogButton('OK');
  await phone.pressControl('Delete plan');
  await phone.pressDialogButton('Delete');

  await phone.getControl('Plan a session').first().click();

  await expect(phone.getText('Your templates')).toBeVisible();
});
