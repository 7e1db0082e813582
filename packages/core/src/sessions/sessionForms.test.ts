import { expect, it } from 'vitest';
import { createManualSessionSchema } from './sessionForms';

const HORSE_ID = '7b1f3c52-6a0e-4d4b-9c1e-2f8a5d7e9b10';
const CLOCK = { getNowMs: () => Date.parse('2027-05-14T11:00:00Z') };

function parseForm(overrides: Record<string, string>, metersPerDistanceUnit = 1000) {
  return createManualSessionSchema({
    clock: CLOCK,
    timeZone: 'Europe/London',
    metersPerDistanceUnit,
  }).safeParse({
    kind: 'ride',
    horseId: HORSE_ID,
    rideType: 'hack',
    date: '2027-05-14',
    time: '00:30',
    hours: '1',
    minutes: '15',
    distance: '',
    title: '',
    notes: '',
    ...overrides,
  });
}

it('reads the date and time in the rider’s time zone', () => {
  expect(parseForm({}).data).toMatchObject({
    startedAt: '2027-05-13T23:30:00.000Z',
    localStartDate: '2027-05-14',
  });
});

it('counts the whole duration as moving time', () => {
  expect(parseForm({}).data).toMatchObject({ durationSec: 4500, movingSec: 4500, hasWeakGps: false });
});

it.each([
  { distance: '', metersPerUnit: 1000, distanceM: 0 },
  { distance: '8,5', metersPerUnit: 1000, distanceM: 8500 },
  { distance: ' 2 ', metersPerUnit: 1609.344, distanceM: 3218.688 },
])('reads the distance "$distance" as $distanceM m', ({ distance, metersPerUnit, distanceM }) => {
  expect(parseForm({ distance }, metersPerUnit).data?.distanceM).toBe(distanceM);
});

it('drops the hidden fields of a strength session', () => {
  expect(parseForm({ kind: 'strength', distance: 'far' }).data).toMatchObject({
    horseId: null,
    rideType: null,
    distanceM: 0,
  });
});

it.each<[string, Record<string, string>, string]>([
  ['no duration', { hours: '', minutes: '' }, 'minutes'],
  ['over 48 hours', { date: '2027-05-01', hours: '48', minutes: '1' }, 'hours'],
  ['a negative duration', { minutes: '-5' }, 'minutes'],
  ['an end in the future', { time: '11:00' }, 'time'],
  ['a distance that is no number', { distance: '8 km' }, 'distance'],
  ['an impossible speed', { distance: '850' }, 'distance'],
  ['a date out of range', { date: '0027-05-14' }, 'date'],
  ['notes over 2,000 characters', { notes: 'a'.repeat(2001) }, 'notes'],
])('rejects %s', (_name, overrides, field) => {
  expect(parseForm(overrides).error?.issues.map(({ path }) => path)).toEqual([[field]]);
});
