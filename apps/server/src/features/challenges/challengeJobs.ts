import type { Job } from '../../jobs/Job';

export const challengeJobs: Job[] = [];
