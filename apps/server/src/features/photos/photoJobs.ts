import type { Job } from '../../jobs/Job';

export const photoJobs: Job[] = [];
