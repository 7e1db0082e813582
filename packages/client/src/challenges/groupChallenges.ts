import { getChallengePhase } from '@ride/core/challenges/challengeDates';
import type { ChallengeWithProgress } from './challengeQueries';

export type ChallengeGroups = Record<
  'invitations' | 'joined' | 'monthly' | 'events' | 'past',
  ChallengeWithProgress[]
>;

/** `challenges` are ordered by last day. A joined event is in both `joined` and `events`. */
export function groupChallenges(challenges: ChallengeWithProgress[], today: string): ChallengeGroups {
  const isPast = (challenge: ChallengeWithProgress) => getChallengePhase(challenge, today) === 'past';
  const current = challenges.filter((challenge) => !isPast(challenge));
  const unjoined = current.filter(({ hasJoined }) => !hasJoined);
  return {
    invitations: unjoined.filter(({ kind }) => kind === 'head_to_head'),
    joined: current.filter(({ hasJoined }) => hasJoined),
    monthly: unjoined.filter(({ kind, startsOn }) => kind === 'monthly' && startsOn <= today),
    events: current.filter(({ kind }) => kind === 'event'),
    past: challenges.filter((challenge) => challenge.hasJoined && isPast(challenge)).reverse(),
  };
}
