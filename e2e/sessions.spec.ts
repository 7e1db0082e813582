import { buildTrackPoints } from '@ride/core/test/factories';
import { createSyncedSession } from '@ride/server/test/factories';
import { expect, test } from './support/fixtures';

test('shows a gait correction on the rider’s second phone', async ({ rider, openPhone }) => {
  await createSyncedSession(rider, {}, buildTrackPoints(1801));
  const phone = await openPhone(rider);
  await phone.pressControl(/Morning ride/);
  await phone.pressControl('Correct gaits');
  await phone.pressControl(/^Trot/);
  const push = phone.page.waitForResponse(
    (response) => response.url().endsWith('/push') && response.request().method() === 'POST',
  );
  await phone.pressDialogButton('Canter');
  await push;

  const secondPhone = await openPhone(rider);

  await expect(secondPhone.getControl(/Gaits: Walk 20:00, Canter 10:00/)).toBeVisible();
});

test('loads older sessions as the Timeline scrolls', async ({ rider, openPhone }) => {
  for (let day = 1; day <= 25; day += 1) {
    const date = `2027-04-${String(day).padStart(2, '0')}`;
    await createSyncedSession(rider, {
      title: `Ride ${day} of April`,
      startedAt: `${date}T09:00:00.000Z`,
      localStartDate: date,
    });
  }
  const phone = await openPhone(rider);
  await phone.getControl(/Ride 25 of April/).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getControl(/Ride 1 of April/)).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('returns to the remaining rides after a deletion', async ({ rider, openPhone }) => {
  await createSyncedSession(rider, { title: 'Beacon Hill', startedAt: '2027-05-14T08:00:00.000Z' });
  await createSyncedSession(rider, { title: 'River loop' });
  const phone = await openPhone(rider);
  await phone.pressControl(/Beacon Hill/);
  await phone.pressControl('Delete ride');

  await phone.pressDialogButton('Delete');

  await expect(phone.getControl(/Beacon Hill|River loop/)).toHaveText([/River loop/]);
});
