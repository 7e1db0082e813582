import type { Job } from '../../jobs/Job';

export const accountJobs: Job[] = [];
