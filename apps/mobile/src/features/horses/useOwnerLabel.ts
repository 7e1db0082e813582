import { useShares } from '../sharing/useShares';

/** "Maya Reed’s horse" for a horse that is shared with the rider, else null. */
export function useOwnerLabel(horseId: string): string | null {
  const { data: shares = [] } = useShares();
  const share = shares.find(({ direction, horse }) => direction === 'incoming' && horse?.id === horseId);
  return share ? `${share.otherRider.displayName}’s horse` : null;
}
