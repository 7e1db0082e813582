import { createPlanTemplate, deletePlan, setPlanStatus } from '@ride/client/plans/planWrites';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { createRider, createSyncedHorse, grantAccess } from '@ride/server/test/factories';
import { createSyncedPlan } from '@ride/server/test/planFactories';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { finishRecording, pressStart, saveRecording, simulateStretches } from '../support/recording';
import { seedCalendar } from '../support/seedCalendar';

async function scrollTo(phone: Phone, name: string | RegExp) {
  await phone.getControl(name).evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

test('calendar and plan detail', async ({ server, rider, openPhone }) => {
  await seedCalendar(server, rider);
  const phone = await openPhone(rider);
  await phone.getText('Planned for today').waitFor();
  await captureLoadingAndError(phone, 'plans', () => phone.openTab('Plans'));
  await phone.getControl(/^Start this session/).waitFor();
  await captureScreen(phone, 'plans', 'month');

  await phone.pressControl('Week', 'radio');
  await captureScreen(phone, 'plans', 'week');

  await captureLoadingAndError(phone, 'plan-detail', () => phone.pressControl(/^Rhythm in all gaits/));
  await phone.getText('Planned and ridden').waitFor();
  await captureScreen(phone, 'plan-detail', 'ridden');

  await phone.goBack();
  await phone.pressControl(/^Transitions on a circle/);
  await phone.getText('Stretch forward and down').waitFor();
  await captureScreen(phone, 'plan-detail', 'planned');
  await scrollTo(phone, 'Delete plan');
  await captureScreen(phone, 'plan-detail', 'actions');

  await phone.pressControl('Move to another day');
  await phone.pressControl(/^Monday 17 May/, 'radio');
  await captureScreen(phone, 'plan-date', 'move');
});

test('templates and the plan editor', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider);
  await createPlanTemplate(rider.database, buildPlanDetails({ title: 'Before a competition' }));
  await rider.sync();
  const phone = await openPhone(rider);
  await phone.openTab('Plans');
  await phone.getText('Nothing planned yet').waitFor();
  await captureScreen(phone, 'plans', 'empty');

  await captureLoadingAndError(phone, 'plan-templates', () => phone.pressControl('Plan a session'));
  await phone.getText('Your templates').waitFor();
  await captureScreen(phone, 'plan-templates', 'populated');

  await phone.pressControl(/^Bend and suppleness/);
  await phone.getText('Warm up on a long rein').waitFor();
  await captureScreen(phone, 'plan-form', 'from-template');
  await phone.pressControl(/Three-loop serpentines/);
  await phone.getControl('Remove step').waitFor();
  await scrollTo(phone, /20 m circle on the left rein/);
  await captureScreen(phone, 'plan-form', 'editing-step');

  await phone.goBack();
  await phone.pressControl(/^Write your own/);
  await phone.pressControl('Add step');
  await phone.pressControl('Save plan');
  await phone.getText('Say what to do in this step.').waitFor();
  await captureScreen(phone, 'plan-form', 'invalid');
});

test('calendar on the free tier', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-05-01T09:00:00.000Z' });
  await createSyncedHorse(rider);
  await createSyncedHorse(rider, { name: 'Atlas' });
  await createSyncedPlan(rider, { date: '2027-05-12' });
  await setPlanStatus(
    rider.database,
    await createSyncedPlan(rider, { date: '2027-05-12', title: 'Hack' }),
    'skipped',
  );
  await rider.sync();
  const phone = await openPhone(rider);
  await phone.pressControl(/^Keep .* active$/);
  await phone.openTab('Plans');
  await phone.pressControl('Wednesday 12 May, 2 plans', 'radio');
  await captureScreen(phone, 'plans', 'missed');

  await phone.setAirplaneMode(true);
  await phone.pressControl('Saturday 15 May', 'radio');
  await phone.getText('Plan ahead with Premium').waitFor();
  await captureScreen(phone, 'plans', 'locked-offline');

  await phone.pressControl('Week', 'radio');
  await captureScreen(phone, 'plans', 'week-locked');

  await phone.pressControl('Nothing planned. Plan Friday 14 May');
  await phone.pressControl(/^Core for riders/);
  await phone.getText('Planning for another day needs Premium.').waitFor();
  await captureScreen(phone, 'plan-form', 'fitness-free-tier');
  await phone.goBack();
  await phone.goBack();

  await phone.pressControl(/^Transitions on a circle/);
  await phone.pressControl('Duplicate');
  await phone.pressControl('Monday 17 May', 'radio');
  await captureScreen(phone, 'plan-date', 'duplicate-locked');
});

test('a co-rider’s view of a plan with the longest texts', async ({ server, rider, openPhone }) => {
  const owner = await createRider(server, { displayName: 'Alexandra Montgomery-Fitzwilliam' });
  const horseId = await createSyncedHorse(owner, { name: 'Sir Reginald Featherstonehaugh the Third' });
  await grantAccess(server, owner, rider, { horseId, role: 'co_rider' });
  const step = {
    text: 'Ride a 10 m circle in the corner, then shoulder-in down the long side to B, and half-pass back to the centre line at G',
    durationSec: 4500,
    gait: 'trot',
  } as const;
  await createSyncedPlan(owner, {
    horseId,
    title: 'Preparation for the regional championship: lateral work and the second test',
    steps: [step, { ...step, durationSec: null, gait: 'canter' }, step],
  });
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await phone.openTab('Plans');
  await phone.getControl(/^Start this session/).waitFor();
  await captureScreen(phone, 'plans', 'long-names');

  await phone.pressControl(/^Preparation/);
  await phone.getControl('Save as a template').waitFor();
  await captureScreen(phone, 'plan-detail', 'read-only-long-names');

  await phone.pressControl('Start this session');
  await pressStart(phone);
  await phone.pressControl('Plan', 'radio');
  await simulateStretches(phone, ['trot', 20]);
  await captureScreen(phone, 'live', 'plan-long-step-imperial');
});

test('the plan during and after a ride', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  await createSyncedPlan(rider, { horseId, date: '2027-05-15', title: 'Poles and rhythm' });
  await createSyncedPlan(rider, { horseId, date: '2027-05-20' });
  await createSyncedPlan(rider, {
    horseId,
    steps: [
      { text: 'Warm up on a long rein', durationSec: 60, gait: 'walk' },
      { text: '20 m circle at B, then change the rein', durationSec: 120, gait: 'trot' },
      { text: 'Canter large, both reins', durationSec: null, gait: 'canter' },
      { text: 'Cool down on a long rein', durationSec: 600, gait: 'walk' },
    ],
  });
  const phone = await openPhone(rider);
  await phone.getText('Planned for today').waitFor();
  await captureScreen(phone, 'timeline', 'with-plans');

  await phone.openTab('Record');
  await phone.pressControl(/^Transitions on a circle/, 'checkbox');
  await captureScreen(phone, 'record-setup', 'with-plan');

  await pressStart(phone);
  await phone.pressControl('Plan', 'radio');
  await simulateStretches(phone, ['walk', 75], ['trot', 50]);
  await captureScreen(phone, 'live', 'plan-timed-step');
  await simulateStretches(phone, ['trot', 65], ['canter', 30]);
  await captureScreen(phone, 'live', 'plan-untimed-step');
  await phone.pressControl('Next step');
  await phone.pressControl('End last step');
  await captureScreen(phone, 'live', 'plan-complete');

  await finishRecording(phone);
  await saveRecording(phone);
  await phone
    .getText('Planned and ridden')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'session-detail', 'with-plan');
});

test('a plan that was deleted on another phone', async ({ rider, openPhone }) => {
  const planId = await createSyncedPlan(rider);
  const phone = await openPhone(rider);
  await phone.pressControl(/^Transitions on a circle/);
  await deletePlan(rider.database, planId);
  await rider.sync();
  await phone.returnToForeground();
  await phone.getText('Plan not found').waitFor();
  await captureScreen(phone, 'plan-detail', 'not-found');
});
