export function ChallengeEffects() {
  return null;
}
