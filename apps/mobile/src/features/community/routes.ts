import type { ChallengeReference } from '@ride/client/challenges/challengeQueries';
import type { RiderProfile } from '@ride/core/friends/riderProfile';

export type CommunityRoutes = {
  Challenges: undefined;
  ChallengeDetail: ChallengeReference;
  ChallengeForm: { kind: 'personal' | 'head_to_head'; opponentId?: string };
  Badge: { challengeId: string };
  Friends: undefined;
  BlockedRiders: undefined;
  Report: { rider: RiderProfile; feedItemId: string | null };
};
