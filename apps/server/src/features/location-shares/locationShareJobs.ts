import type { Job } from '../../jobs/Job';
import { deleteExpiredLocationShares } from './locationShareService';

export const locationShareJobs: Job[] = [
  { name: 'delete_expired_location_shares', schedule: '*/15 * * * *', run: deleteExpiredLocationShares },
];
