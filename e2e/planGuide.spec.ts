import type { PlanStep } from '@ride/core/plans/planStep';
import { createSyncedHorse, type TestRider } from '@ride/server/test/factories';
import { createSyncedPlan } from '@ride/server/test/planFactories';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { finishRecording, pressStart, saveRecording, simulateStretches } from './support/recording';

const STEPS: PlanStep[] = [
  { text: 'Warm up', durationSec: 30, gait: 'walk' },
  { text: 'Circle at B', durationSec: 60, gait: 'trot' },
  { text: 'Cool down', durationSec: null, gait: 'walk' },
];

async function createPlanForHorse(rider: TestRider) {
  return createSyncedPlan(rider, { horseId: await createSyncedHorse(rider), steps: STEPS });
}

async function startPlan(phone: Phone) {
  await phone.openTab('Plans');
  await phone.pressControl(/^Start this session/);
  await pressStart(phone);
}

test('speaks each step while the app is in the background', async ({ rider, openPhone }) => {
  await createPlanForHorse(rider);
  const phone = await openPhone(rider);
  await startPlan(phone);

  await phone.page.evaluate(() => window.device.appLifecycle.setInForeground(false));
  await simulateStretches(phone, ['walk', 45], ['trot', 45], ['walk', 20]);

  expect(await phone.page.evaluate(() => [...window.device.speech.utterances])).toEqual([
    'Step 1. Walk, 30 seconds. Warm up',
    'Step 2. Trot, 1 minute. Circle at B',
    'Step 3. Walk. Cool down',
  ]);
});

test('completes the plan with the saved ride’s result', async ({ rider, openPhone }) => {
  await createPlanForHorse(rider);
  const phone = await openPhone(rider);
  await startPlan(phone);
  await simulateStretches(phone, ['walk', 45], ['trot', 45], ['walk', 20]);

  await finishRecording(phone);
  await saveRecording(phone);

  await phone.goBack();
  await phone.openTab('Plans');
  await phone.pressControl(/^Transitions on a circle.*Done$/);
  await expect(phone.getText(/^Trot: 0:4[456] of 1:00$/)).toBeVisible();
});

test('restores a paused step and its remaining time after a restart', async ({ rider, openPhone }) => {
  await createPlanForHorse(rider);
  const phone = await openPhone(rider);
  await startPlan(phone);
  await phone.pressControl('Plan', 'radio');
  await simulateStretches(phone, ['walk', 10]);
  await phone.pressControl('Next step');
  await simulateStretches(phone, ['trot', 20]);
  await phone.pressControl('Pause');
  await phone.getControl('Resume').waitFor();
  await simulateStretches(phone, ['halt', 120]);
  await phone.getText('0:40 left').waitFor();

  await phone.restartApp();
  await phone.pressControl('Plan', 'radio');

  await expect(phone.getControl(/^Current: Step 2 of 3/, 'group')).toBeVisible();
  await expect(phone.getText('0:40 left')).toBeVisible();
});
