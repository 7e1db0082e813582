import type { Job } from '../../jobs/Job';

export const locationShareJobs: Job[] = [];
