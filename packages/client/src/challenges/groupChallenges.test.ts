import { CHALLENGE_DEFAULTS } from '@ride/core/challenges/challenge';
import { expect, it } from 'vitest';
import type { ChallengeWithProgress } from './challengeQueries';
import { groupChallenges } from './groupChallenges';

const CHALLENGE: ChallengeWithProgress = {
  ...CHALLENGE_DEFAULTS,
  id: 'challenge',
  kind: 'event',
  title: 'Bluebell Weekend',
  metric: 'distance_km',
  startsOn: '2027-05-14',
  endsOn: '2027-05-16',
  progress: 0,
  completedAt: null,
  outcome: null,
  hasJoined: false,
  hasBadge: false,
  badgeShown: false,
};

it.each([
  ['event', false, '2027-05-13', ['events']],
  ['event', true, '2027-05-16', ['joined', 'events']],
  ['event', true, '2027-05-17', ['past']],
  ['event', false, '2027-05-17', []],
  ['monthly', false, '2027-05-13', []],
  ['monthly', false, '2027-05-14', ['monthly']],
  ['head_to_head', false, '2027-05-14', ['invitations']],
  ['head_to_head', false, '2027-05-17', []],
] as const)(
  'lists a %s from 14 to 16 May with hasJoined %s on %s in %j',
  (kind, hasJoined, today, expectedGroupNames) => {
    const groups = groupChallenges([{ ...CHALLENGE, kind, hasJoined }], today);

    const groupNames = Object.entries(groups).flatMap(([name, challenges]) => challenges.map(() => name));
    expect(groupNames).toEqual(expectedGroupNames);
  },
);
