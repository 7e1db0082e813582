import { expect, it } from 'vitest';
import { buildSessionFields } from '../../test/factories';
import { getChallengePhase, getLastClosableDate } from './challengeDates';
import { computeChallengeProgress, getHeadToHeadOutcome, isAheadOfPace } from './challengeProgress';

const EVENT = {
  kind: 'event',
  metric: 'distance_km',
  targetValue: 10,
  countedSessions: 'rides',
  startsOn: '2027-05-14',
  endsOn: '2027-05-16',
} as const;

it.each([
  ['distance_km', 8],
  ['ride_count', 2],
  ['hours', 1],
] as const)('sums two 30-minute rides of 4 km in %s as %d', (metric, expectedProgress) => {
  const sessions = [buildSessionFields(), buildSessionFields()];

  expect(computeChallengeProgress({ ...EVENT, metric }, sessions).progress).toBe(expectedProgress);
});

it.each([
  ['2027-05-13', 0],
  ['2027-05-14', 4],
  ['2027-05-16', 4],
  ['2027-05-17', 0],
])('counts a ride with the local start date %s as %d km', (localStartDate, expectedProgress) => {
  expect(computeChallengeProgress(EVENT, [buildSessionFields({ localStartDate })]).progress).toBe(
    expectedProgress,
  );
});

it.each([
  ['event', 'watch', 4],
  ['event', 'manual', 0],
  ['monthly', 'import', 0],
  ['head_to_head', 'manual', 0],
  ['personal', 'manual', 4],
  ['personal', 'import', 4],
] as const)('counts in a %s challenge a ride from %s as %d km', (kind, source, expectedProgress) => {
  const { progress } = computeChallengeProgress({ ...EVENT, kind }, [buildSessionFields({ source })]);

  expect(progress).toBe(expectedProgress);
});

it.each([
  ['rides', 4],
  ['fitness', 5],
  ['all', 9],
] as const)('counts %s of a 4 km ride and a 5 km run as %d km', (countedSessions, expectedProgress) => {
  const sessions = [buildSessionFields(), buildSessionFields({ kind: 'run', distanceM: 5000 })];

  const { progress } = computeChallengeProgress({ ...EVENT, kind: 'personal', countedSessions }, sessions);

  expect(progress).toBe(expectedProgress);
});

it('completes at the end of the ride that reaches the target', () => {
  const sessions = ['14', '15', '16'].map((day) =>
    buildSessionFields({ startedAt: `2027-05-${day}T07:00:00.000Z`, distanceM: 5000 }),
  );

  expect(computeChallengeProgress(EVENT, sessions).completedAt).toBe('2027-05-15T07:30:00.000Z');
});

it('does not complete one meter short of the target', () => {
  expect(computeChallengeProgress(EVENT, [buildSessionFields({ distanceM: 9999 })]).completedAt).toBeNull();
});

it.each([
  ['2027-05-13', 5, false],
  ['2027-05-15', 6.6, false],
  ['2027-05-15', 6.7, true],
])('on %s with %d of 10 km from 14 to 16 May, isAheadOfPace is %s', (today, progress, isAhead) => {
  expect(isAheadOfPace({ ...EVENT, progress }, today)).toBe(isAhead);
});

it.each([
  [5, 4, 'won'],
  [4, 5, 'lost'],
  [4, 4, 'tied'],
])('rates %d against %d as %s', (ownProgress, opponentProgress, expectedOutcome) => {
  expect(getHeadToHeadOutcome(ownProgress, opponentProgress)).toBe(expectedOutcome);
});

it.each([
  ['2027-05-13', 'upcoming'],
  ['2027-05-16', 'active'],
  ['2027-05-17', 'past'],
])('on %s a challenge from 14 to 16 May is %s', (today, expectedPhase) => {
  expect(getChallengePhase(EVENT, today)).toBe(expectedPhase);
});

it.each([
  ['2027-05-20T11:59:59Z', '2027-05-15'],
  ['2027-05-20T12:00:00Z', '2027-05-16'],
])('at %s closes challenges that ended by %s', (instant, expectedDate) => {
  expect(getLastClosableDate(Date.parse(instant))).toBe(expectedDate);
});
