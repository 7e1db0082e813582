import { createSyncedHorse } from '@ride/server/test/factories';
import { createSyncedPlan } from '@ride/server/test/planFactories';
import { expect, test } from '../support/fixtures';
import { pressStart } from '../support/recording';

test('shows the three steps of an attached plan with step 1 highlighted', async ({ rider, openPhone }) => {
  await createSyncedPlan(rider, { horseId: await createSyncedHorse(rider) });
  const phone = await openPhone(rider);
  await phone.openTab('Record');
  await phone.pressControl(/^Transitions on a circle/, 'checkbox');
  await pressStart(phone);

  await phone.pressControl('Plan', 'radio');

  await expect(phone.getControl('Current: Step 1 of 3, Walk, Warm up on a long rein', 'group')).toBeVisible();
  await expect(phone.getText('20 m circle at B, then change the rein')).toBeVisible();
  await expect(phone.getText('Canter large, both reins')).toBeVisible();
});
