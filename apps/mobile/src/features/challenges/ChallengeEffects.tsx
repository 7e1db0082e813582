import { useAwardBadges } from './useAwardBadges';
import { useOpenEventLink } from './useOpenEventLink';

export function ChallengeEffects() {
  useAwardBadges();
  useOpenEventLink();
  return null;
}
