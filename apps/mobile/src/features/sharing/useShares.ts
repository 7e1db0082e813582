import { listShares } from '@ride/client/access/shares';
import { useDatabaseQuery } from '../../state/queries';

export function useShares() {
  return useDatabaseQuery(['shares'], listShares);
}
