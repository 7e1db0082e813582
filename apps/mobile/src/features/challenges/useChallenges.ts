import {
  findChallenge,
  listChallenges,
  type ChallengeReference,
} from '@ride/client/challenges/challengeQueries';
import { groupChallenges } from '@ride/client/challenges/groupChallenges';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';

export function useChallengeGroups() {
  const { today } = useRider();
  return useDatabaseQuery(['challenges', today], async (database) =>
    groupChallenges(await listChallenges(database), today),
  );
}

export function useChallenge(reference: ChallengeReference) {
  return useDatabaseQuery(['challenge', reference], (database) => findChallenge(database, reference));
}
