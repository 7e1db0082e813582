import type { Job } from '../../jobs/Job';

export const importJobs: Job[] = [];
