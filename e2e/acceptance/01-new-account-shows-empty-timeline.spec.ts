import { expect, test } from '../support/fixtures';

test('shows the empty state and the Record button to a new account', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);

  await expect(phone.getControl('Your story starts here', 'heading')).toBeVisible();
  await expect(phone.getControl('Record your first ride')).toBeVisible();
});
