import { calendarAccess, riders } from '@ride/client/access/accessSchema';
import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { createHorse } from '@ride/client/horses/horseWrites';
import { plans, planTemplates } from '@ride/client/plans/planSchema';
import { createPlan, createPlanTemplate, updatePlan } from '@ride/client/plans/planWrites';
import { updatePreferences } from '@ride/client/preferences/preferences';
import { createSession } from '@ride/client/sessions/sessionWrites';
import { buildHorseFields, buildSessionFields } from '@ride/core/test/factories';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { EXPIRED_TRIAL } from '../../../test/buildCredentials';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

const listPlans = (database: ClientDatabase) => database.orm.select().from(plans).orderBy(plans.date);

async function openPlansTab(accountOverrides = {}, arrange?: (database: ClientDatabase) => Promise<unknown>) {
  const { device, database } = await createSignedInDevice(accountOverrides);
  await arrange?.(database);
  renderApp(device);
  await pressControl('Plans', 'tab');
  return database;
}

/** Opens today's plan from the Timeline. */
async function openPlanDetail(
  accountOverrides = {},
  arrange?: (database: ClientDatabase, planId: string) => Promise<unknown>,
) {
  const { device, database } = await createSignedInDevice(accountOverrides);
  const planId = await createPlan(database, { ...buildPlanDetails(), ownerId: database.accountId });
  await arrange?.(database, planId);
  renderApp(device);
  await pressControl(/^Transitions on a circle/);
  return { device, database, planId };
}

/** Presses the button, and waits until its screen has closed. */
async function submitForm(buttonName: string) {
  await pressControl(buttonName);
  await waitFor(() => expect(screen.queryByText(buttonName)).toBeNull());
}

async function startPlannedRide(areSpokenCuesEnabled = true) {
  const { device } = await openPlanDetail({}, (database) =>
    updatePreferences(database, { areSpokenCuesEnabled }),
  );
  await pressControl('Start this session');
  await pressControl('Start ride');
  await pressControl('Plan', 'radio');
  return device;
}

async function addTrainedRider(
  database: ClientDatabase,
  displayName: string,
  premiumEndsAt: string | null = null,
) {
  const id = createUuid();
  await database.orm
    .insert(riders)
    .values({ id, handle: displayName.toLowerCase(), displayName, premiumEndsAt });
  await database.orm
    .insert(calendarAccess)
    .values({ id: createUuid(), ownerId: id, granteeId: database.accountId, grantedAt: TEST_INSTANT });
  return id;
}

it('saves a plan with a timed step', async () => {
  const database = await openPlansTab();
  await pressControl('Plan a session');
  await pressControl(/^Write your own/);
  await fillField('Name', 'Short trot');
  await pressControl('Add step');
  await fillField('What to do', 'Circle at B');
  await fillField('Minutes', '2');
  await fillField('Seconds', '30');
  await pressControl('Trot', 'radio');

  await submitForm('Save plan');

  expect(await listPlans(database)).toMatchObject([
    {
      title: 'Short trot',
      date: '2027-05-14',
      steps: [{ text: 'Circle at B', durationSec: 150, gait: 'trot' }],
    },
  ]);
});

it('reorders a step with a VoiceOver action', async () => {
  const { database } = await openPlanDetail();
  await pressControl('Edit plan');

  fireEvent(await screen.findByRole('button', { name: /Canter large/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await submitForm('Save plan');

  expect(await listPlans(database)).toMatchObject([
    { steps: [{ gait: 'walk' }, { gait: 'canter' }, { gait: 'trot' }] },
  ]);
});

it('repeats a plan on the following weeks', async () => {
  const { database } = await openPlanDetail();

  await pressControl('Repeat weekly');
  await pressControl('For 2 more weeks');

  await screen.findByText('2 plans added');
  expect((await listPlans(database)).map(({ date }) => date)).toEqual([
    '2027-05-14',
    '2027-05-21',
    '2027-05-28',
  ]);
});

it('moves a plan to the chosen day', async () => {
  const { database } = await openPlanDetail();
  await pressControl('Move to another day');
  await pressControl('Monday 17 May', 'radio');

  await submitForm('Move to Mon 17 May');

  expect(await listPlans(database)).toMatchObject([{ date: '2027-05-17' }]);
});

it('names the first invalid step beside the Save button', async () => {
  await openPlanDetail();
  await pressControl('Edit plan');
  await pressControl('Add step');

  await pressControl('Save plan');

  expect(await screen.findByText('Check step 4.')).toBeOnTheScreen();
});

it('drops the horse and the gaits when a plan becomes the rider’s', async () => {
  const { database } = await openPlanDetail({}, async (arrangedDatabase, planId) => {
    const horseId = await createHorse(arrangedDatabase, buildHorseFields());
    await updatePlan(arrangedDatabase, planId, { horseId });
  });
  await pressControl('Edit plan');
  await pressControl('Me', 'radio');

  await submitForm('Save plan');

  expect(await listPlans(database)).toMatchObject([
    { activityType: 'strength', horseId: null, steps: [{ gait: null }, { gait: null }, { gait: null }] },
  ]);
});

it('keeps a change of another field that arrives while the editor is open', async () => {
  const { database, planId } = await openPlanDetail();
  await pressControl('Edit plan');
  await fillField('Name', 'Circles');
  await updatePlan(database, planId, { date: '2027-05-20' });

  await submitForm('Save plan');

  expect(await listPlans(database)).toMatchObject([{ title: 'Circles', date: '2027-05-20' }]);
});

it('starts a new plan on today when a past day is selected', async () => {
  await openPlansTab();
  await pressControl('Monday 10 May', 'radio');

  await pressControl('Plan a session');
  await pressControl(/^Write your own/);

  expect(await screen.findByLabelText('Date')).toHaveDisplayValue('2027-05-14');
});

it('duplicates a plan to the chosen day', async () => {
  const { database } = await openPlanDetail();
  await pressControl('Duplicate');
  await pressControl('Monday 17 May', 'radio');

  await submitForm('Duplicate to Mon 17 May');

  expect(await listPlans(database)).toMatchObject([{ date: '2027-05-14' }, { date: '2027-05-17' }]);
});

it('saves a plan as a template', async () => {
  const { database } = await openPlanDetail();

  await pressControl('Save as a template');

  await screen.findByText('Template saved');
  expect(await database.orm.select().from(planTemplates)).toMatchObject([
    { title: 'Transitions on a circle', steps: buildPlanDetails().steps },
  ]);
});

it('fills a new plan from a saved template', async () => {
  await openPlansTab({}, (database) => createPlanTemplate(database, buildPlanDetails({ title: 'Show day' })));
  await pressControl('Plan a session');

  await pressControl(/^Show day/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Show day');
});

it('deletes a plan after confirmation', async () => {
  const { database } = await openPlanDetail();
  await pressControl('Delete plan');

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(async () => expect(await listPlans(database)).toEqual([]));
});

it('offers no move for a skipped plan', async () => {
  await openPlanDetail();

  await pressControl('Skip');

  await screen.findByRole('button', { name: 'Mark as planned' });
  expect(screen.queryByRole('button', { name: 'Move to another day' })).toBeNull();
});

it('opens Premium for a plan’s session that is older than the free history', async () => {
  await openPlanDetail(EXPIRED_TRIAL, (database, planId) => {
    const fields = buildSessionFields({
      planId,
      startedAt: '2027-03-01T09:00:00.000Z',
      localStartDate: '2027-03-01',
    });
    return createSession(database, { ...fields, id: createUuid() }, []);
  });

  await pressControl(/^Your session/);

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

it('marks a plan as skipped', async () => {
  const { database } = await openPlanDetail();

  await pressControl('Skip');

  await waitFor(async () => expect(await listPlans(database)).toMatchObject([{ status: 'skipped' }]));
});

it('keeps a plan selected in Record setup when its horse is archived', async () => {
  await openPlansTab({}, async (database) => {
    const horseId = await createHorse(database, buildHorseFields({ isArchived: true }));
    await createPlan(database, { ...buildPlanDetails({ horseId }), ownerId: database.accountId });
  });

  await pressControl(/^Start this session/);

  expect(await screen.findByRole('checkbox', { name: /^Transitions on a circle/ })).toBeChecked();
});

it.each([
  [true, ['Step 1. Walk, 15 minutes. Warm up on a long rein']],
  [false, []],
])('with areSpokenCuesEnabled %s speaks %j', async (areSpokenCuesEnabled, expectedUtterances) => {
  const device = await startPlannedRide(areSpokenCuesEnabled);

  expect([...device.speech.utterances]).toEqual(expectedUtterances);
});

it('returns to the previous step after an accidental advance', async () => {
  await startPlannedRide();
  await pressControl('Next step');

  await pressControl('Return to previous step');

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

it('offers a free rider only today before the editor opens', async () => {
  await openPlansTab(EXPIRED_TRIAL);
  await pressControl('Saturday 15 May', 'radio');
  await screen.findByText('Plan ahead with Premium');

  await pressControl('Plan a session');

  expect(await screen.findByRole('button', { name: 'Plan for today' })).toBeOnTheScreen();
});

it('rejects another date in a free rider’s editor', async () => {
  await openPlanDetail(EXPIRED_TRIAL);
  await pressControl('Edit plan');
  await fillField('Date', '2027-05-20');

  await pressControl('Save plan');

  expect(
    await screen.findByRole('alert', { name: 'Planning for another day needs Premium.' }),
  ).toBeOnTheScreen();
});

it('lets a free trainer copy a plan for another day only to riders with Premium', async () => {
  const premiumRiderIds: string[] = [];
  const { database } = await openPlanDetail(EXPIRED_TRIAL, async (arrangedDatabase) => {
    premiumRiderIds.push(await addTrainedRider(arrangedDatabase, 'Amara', '2028-01-01T00:00:00.000Z'));
    premiumRiderIds.push(await addTrainedRider(arrangedDatabase, 'Ben', '2028-01-01T00:00:00.000Z'));
    await addTrainedRider(arrangedDatabase, 'Chloe');
  });
  await pressControl('Copy to riders');
  await fillField('Date', '2027-05-20');
  await pressControl('Select all');

  await pressControl('Copy to 2 riders');

  await screen.findByText('Copied to 2 riders');
  const copies = (await listPlans(database)).filter(({ date }) => date === '2027-05-20');
  expect(copies.map(({ ownerId }) => ownerId).sort()).toEqual(premiumRiderIds.sort());
});

it('leaves a rider who already has the plan out of Select all', async () => {
  await openPlanDetail({}, async (database) => {
    await createPlan(database, { ...buildPlanDetails(), ownerId: await addTrainedRider(database, 'Amara') });
    await addTrainedRider(database, 'Ben');
    await addTrainedRider(database, 'Chloe');
  });
  await pressControl('Copy to riders');

  await pressControl('Select all');

  expect(await screen.findByRole('button', { name: 'Copy to 2 riders' })).toBeOnTheScreen();
});
